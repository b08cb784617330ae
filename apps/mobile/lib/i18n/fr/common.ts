import type * as en from "../en/common";

export const common: typeof en.common = {
  common: {
    back: "Retour",
    close: "Fermer",
    clear: "Effacer",
    continue: "Continuer",
    save: "Enregistrer",
    done: "Terminé",
    notNow: "Plus tard",
    tryAgain: "Réessayer",
    loading: "Chargement",
    reveal: "Afficher la saisie",
    conceal: "Masquer la saisie",
    more: "{{label}} : augmenter",
    fewer: "{{label}} : diminuer",
    offline: "Vous êtes hors ligne",
  },
  tabs: { events: "Soirées", bookings: "Résas", menu: "Carte", profile: "Profil" },
  load: {
    offline: {
      title: "Pas encore sur cet appareil",
      text: "Le chargement se fera dès le retour du réseau.",
    },
    failed: { title: "Chargement impossible", text: "Un problème est survenu de notre côté." },
  },
  discard: {
    title: "Abandonner vos modifications ?",
    text: "Votre saisie n’a pas été enregistrée.",
    action: "Abandonner",
    keep: "Reprendre",
  },
  length: {
    atLeast: "Saisissez au moins {{count}} caractères.",
    atMost: "Saisissez {{count}} caractères au maximum.",
  },
  shell: {
    backToStart: "Retour à l’accueil",
    notFound: {
      title: "Page introuvable",
      text: "Ce lien est incorrect, ou son contenu n’existe plus.",
    },
    crash: {
      title: "Cet écran a cessé de fonctionner",
      text: "Rien de ce que vous aviez confirmé n’est perdu.",
    },
    unconfigured: {
      title: "Banquette n’est pas encore connectée",
      text: "Renseignez ces variables dans apps/mobile/.env, puis recompilez :\n\n{{names}}",
    },
  },
};

export const commonRefusals: typeof en.commonRefusals = {
  invalid_input: "Une information n’est pas valide. Vérifiez et réessayez.",
  not_allowed: "Ce compte n’est pas autorisé à faire cela.",
  not_found: "Cet élément n’existe plus.",
  edited_elsewhere:
    "Quelqu’un d’autre vient de modifier cet élément. Rien n’a été enregistré : rouvrez-le pour voir sa version.",
  not_saved:
    "Action non effectuée : ce téléphone n’a pas pu l’enregistrer. Libérez de l’espace et réessayez.",
  unreachable: "Le serveur ne répond pas. Réessayez sans crainte : rien ne sera compté deux fois.",
  unauthenticated: "Impossible de vérifier votre session. Réessayez ou reconnectez-vous.",
  server_failure: "Un problème est survenu de notre côté. Vous pouvez réessayer sans crainte.",
};

export const fieldProblems: typeof en.fieldProblems = {
  empty: "Remplissez ce champ.",
  other: "Cette valeur semble incorrecte.",
  email: "Saisissez une adresse e-mail, comme nom@example.com.",
  phone: "Saisissez un numéro avec son indicatif, comme +33 6 12 34 56 78.",
  code: "Saisissez les 6 chiffres reçus par e-mail.",
  not_an_amount: "Saisissez un montant en euros, comme 12,50.",
  ambiguous: "Milliers ou centimes ? Écrivez par exemple 1000 ou 1,00.",
  zero: "Saisissez un montant supérieur à zéro.",
  too_large: "Un montant ne peut pas dépasser 1 000 000 €.",
};
