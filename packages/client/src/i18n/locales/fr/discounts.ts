import type { Translation } from '../../translation';
import type { discounts as english } from '../en/discounts';

export const discounts: Translation<typeof english> = {
  captured: 'Obtenu',
  missed: 'Manqué',
  saved: 'Économisé sur la période',
  savedInMonth: 'Économisé en {{month}}',
  chart: 'Remises par mois',
  earlyPayment: 'Escomptes',
  capturedPercent: '{{percent}} obtenus',
  records: 'Détail',
  reversed: 'annulation',
  types: {
    line: 'Remise sur ligne',
    early_payment: 'Escompte',
    volume: 'Remise sur volume',
  },
  empty: {
    title: 'Aucune remise sur cette période',
    message: 'Payez une facture avant la fin de son escompte ou choisissez une autre période.',
  },
  deadline: {
    today: 'aujourd’hui seulement',
    tomorrow: 'jusqu’à demain',
    weekday: 'jusqu’à {{weekday}}',
    date: 'jusqu’au {{date}}',
  },
  capturedShare: '{{percent}} des escomptes obtenus',
};
