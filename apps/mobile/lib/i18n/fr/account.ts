import type * as en from "../en/account";

export const account: typeof en.account = {
  notices: {
    title: "Notifications",
    bell: "Notifications, {{count}} à lire",
    unread: "Nouveau",
    markAll: "Tout marquer comme lu",
    notMarked: "Impossible de marquer comme lu. Réessayez.",
    when: "{{day}} à {{time}}",
    none: {
      title: "Rien à signaler",
      text: "Si une soirée que vous avez réservée est déplacée ou annulée, nous vous prévenons ici et par e-mail.",
    },
    kinds: {
      booking_confirmed: {
        title: "Table réservée",
        text: "Vous avez réservé la table {{table}} pour le {{start}}.",
      },
      event_moved: {
        title: "Nouvel horaire",
        text: "La soirée est déplacée au {{start}}. La table {{table}} vous reste réservée.",
      },
      event_cancelled: {
        title: "Soirée annulée",
        text: "La soirée du {{start}} n’aura pas lieu. Votre réservation de la table {{table}} est donc annulée.",
      },
      cancelled_by_venue: {
        title: "Réservation annulée",
        text: "L’établissement a annulé votre réservation de la table {{table}} pour le {{start}}.",
      },
      no_show: {
        title: "Table libérée",
        text: "Votre groupe ne s’étant pas présenté le {{start}}, l’établissement a libéré la table {{table}}.",
      },
    },
  },
  myAccount: {
    title: "Compte",
    contact: {
      title: "Nom et téléphone",
      text: "Vos réservations à venir sont aussi mises à jour, pour que l’on vous retrouve à l’entrée.",
      saved: "Coordonnées enregistrées",
    },
    export: {
      action: "Exporter mes données",
      detail: "Une copie du contenu de votre compte",
      text: "Vous obtenez un fichier JSON avec vos coordonnées et votre historique. Il est personnel : ne le partagez qu’avec prudence.",
      confirm: "Exporter",
    },
    delete: {
      action: "Supprimer mon compte",
      detail: "Partout, et définitivement",
      title: "Supprimer votre compte ?",
      text: "Vos réservations à venir sont annulées. Vos nom, téléphone, e-mail, demandes, notes de commande, notifications et données d’utilisation sont effacés. Les établissements conservent le montant des additions passées, sans lien avec vous. Cette action est irréversible.",
      keep: "Garder mon compte",
      done: "Votre compte a été supprimé",
      staff:
        "Un compte d’équipe appartient à l’établissement. Demandez à votre manager de le fermer.",
    },
  },
  privacy: {
    title: "Confidentialité",
    summary: "Vos données et vos choix",
    intro:
      "Dès votre connexion, Banquette conserve les données ci-dessous, liées à votre compte. Elles ne sont ni vendues, ni utilisées pour la publicité ou pour vous suivre dans d’autres applications.",
    collected: "Ce que nous collectons",
    kinds: {
      contact: {
        title: "Coordonnées",
        text: "Vos nom, téléphone et e-mail. Les établissements où vous réservez voient votre nom et votre téléphone, jamais votre e-mail.",
      },
      nights: {
        title: "Réservations et additions",
        text: "Vos tables, demandes, arrivées, appels, commandes et paiements, visibles par l’établissement concerné. Aucun numéro de carte. Les notifications sont effacées {{days.notices}} jours après la soirée.",
      },
      work: {
        title: "Votre activité",
        text: "Votre nom, vos services et vos surnoms, ainsi que les entrées, commandes et paiements que vous enregistrez. Votre établissement les voit. Les logos et visuels que vous importez sont publics.",
      },
      identifiers: {
        title: "Identifiants",
        text: "L’identifiant de votre compte et, s’il en a un, le jeton de notification de cet appareil.",
      },
      usage: {
        title: "Utilisation",
        text: "Le nom des écrans que vous ouvrez et des actions que vous effectuez, jamais ce que vous saisissez. Conservation : {{days.usage}} jours.",
      },
    },
    choices: "Vos choix",
    shareUsage: "Partager mon utilisation",
    shareUsageDetail: "Depuis cet appareil, tant que votre session est ouverte",
    signedOut: "Connectez-vous pour exporter vos données ou supprimer votre compte.",
  },
};

export const accountRefusals: typeof en.accountRefusals = {
  bill_unsettled:
    "Vous avez encore une table ouverte, une addition à régler ou un acompte. Demandez à l’établissement de tout solder et clôturer, puis supprimez votre compte.",
};
