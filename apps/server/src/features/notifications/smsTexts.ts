import { LOCALES, type Language } from '@bank/contract';
import { formatMoney, SMS_CODE_LIFETIME_SECONDS, toCalendarDate } from '@bank/domain';
import type { Notification } from './notifyUsers';
import { germanTemplates } from './templates/de';
import { englishTemplates, type SmsTemplates } from './templates/en';
import { frenchTemplates } from './templates/fr';

const MAX_NAME_LENGTH = 40;
const ELLIPSIS = '...';

const templatesByLanguage: Record<Language, SmsTemplates> = {
  en: englishTemplates,
  de: germanTemplates,
  fr: frenchTemplates,
};

/** Reduces untrusted `text` to one short line that a messaging app does not turn into a link. */
function sanitizeName(text: string): string {
  const line = text
    .normalize('NFKC')
    .replace(/[\p{Cf}"]/gu, '')
    .replace(/[.。](?=\p{L}{2})|:(?=\S)/gu, '$& ')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  const codePoints = Array.from(line);
  if (codePoints.length <= MAX_NAME_LENGTH) return line;
  return codePoints.slice(0, MAX_NAME_LENGTH - ELLIPSIS.length).join('') + ELLIPSIS;
}

/** `route` is the phone screen that the link opens. */
function describeNotification(notification: Notification, language: Language): { text: string; route?: string } {
  const templates = templatesByLanguage[language];
  const locale = LOCALES[language];
  switch (notification.kind) {
    case 'device_linked':
      return { text: templates.device_linked(sanitizeName(notification.deviceName)) };
    case 'query_answered': {
      const { invoiceNumber, invoiceId } = notification;
      return { text: templates.query_answered(sanitizeName(invoiceNumber)), route: `invoices/${invoiceId}` };
    }
    case 'discounts_at_risk': {
      const totals = new Intl.ListFormat(locale).format(notification.totals.map((total) => formatMoney(total, locale)));
      const date = toCalendarDate(notification.until).toLocaleString(
        { weekday: 'long', day: 'numeric', month: 'long' },
        { locale },
      );
      return { text: templates.discounts_at_risk(totals, notification.invoiceCount, date), route: 'pay/run' };
    }
    case 'approval_needed': {
      const { amount, recipientName, creatorName, orderId } = notification;
      return {
        text: templates.approval_needed(
          formatMoney(amount, locale),
          sanitizeName(recipientName),
          sanitizeName(creatorName),
        ),
        route: `approvals/${orderId}`,
      };
    }
    default: {
      const { kind, amount, recipientName, paymentId } = notification;
      return {
        text: templates[kind](formatMoney(amount, locale), sanitizeName(recipientName)),
        route: `payments/${paymentId}`,
      };
    }
  }
}

export function buildNotificationText(notification: Notification, language: Language, appLinkPrefix: string): string {
  const { text, route } = describeNotification(notification, language);
  // Intl writes no-break spaces, which are outside GSM-7 and would cut an SMS segment from 160 characters to 70.
  return text.replace(/\s/g, ' ') + (route ? ` ${appLinkPrefix}${route}` : '');
}

export function buildCodeText(purpose: 'link_device' | 'set_password', code: string, language: Language): string {
  return templatesByLanguage[language][purpose](code, SMS_CODE_LIFETIME_SECONDS / 60);
}
