import type { Translation } from '../../translation';
import type { ui as english } from '../en/ui';

export const ui: Translation<typeof english> = {
  choose: 'Choisir',
  clear: 'Effacer',
  noMatches: 'Aucun résultat',
  showCharacters: 'Afficher les caractères',
  hideCharacters: 'Masquer les caractères',
  previousYear: 'Année précédente',
  previousMonth: 'Mois précédent',
  nextMonth: 'Mois suivant',
  nextYear: 'Année suivante',
  offline: 'Hors ligne',
  offlineAsOf: 'Hors ligne · mise à jour : {{time}}',
  loadFailed: 'Le chargement a échoué',
  notCached: {
    title: 'Indisponible hors ligne',
    message: 'Les données seront chargées dès le retour de la connexion.',
  },
  discard: {
    title: 'Abandonner vos modifications ?',
    message: 'Elles n’ont pas été enregistrées.',
    confirm: 'Abandonner',
    cancel: 'Continuer la saisie',
  },
  period: {
    label: 'Période',
    this_month: 'Ce mois-ci',
    last_month: 'Mois dernier',
    this_year: 'Cette année',
    custom: 'Dates',
    from: 'Du',
    to: 'Au',
  },
};
