import type { SmsTemplates } from './en';

export const frenchTemplates: SmsTemplates = {
  link_device: (code, minutes) =>
    `${code} est votre code pour associer un téléphone à votre compte professionnel. Valable ${minutes} minutes. Ne le communiquez à personne, y compris à la banque.`,
  set_password: (code, minutes) =>
    `${code} est votre code pour définir le mot de passe de votre compte professionnel. Valable ${minutes} minutes. Ne le communiquez à personne, y compris à la banque.`,
  device_linked: (deviceName) =>
    `Un nouveau téléphone a été associé à votre compte professionnel : "${deviceName}". Si ce n'est pas vous, contactez vite votre banque.`,
  approval_needed: (amount, recipient, creator) =>
    `Validation requise : ${amount} pour ${recipient}, à la demande de ${creator}.`,
  payment_failed: (amount, recipient) => `Votre paiement de ${amount} à ${recipient} a échoué.`,
  payment_rejected: (amount, recipient) => `Votre paiement de ${amount} à ${recipient} a été refusé.`,
  payment_returned: (amount, recipient) =>
    `Votre paiement de ${amount} à ${recipient} a été retourné par la banque du bénéficiaire.`,
  payment_cancelled: (amount, recipient) =>
    `Votre paiement de ${amount} à ${recipient} a été annulé, car le fournisseur a modifié une facture. Veuillez le vérifier.`,
  query_answered: (invoiceNumber) => `Le fournisseur a répondu à votre réclamation sur la facture ${invoiceNumber}.`,
  discounts_at_risk: (totals, invoiceCount, date) =>
    `Payez ${invoiceCount === 1 ? '1 facture' : `${invoiceCount} factures`} au plus tard le ${date} pour conserver ${totals} d'escompte.`,
};
