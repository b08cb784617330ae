import type * as en from "../en/staff";

export const staff: typeof en.staff = {
  staff: {
    role: { door: "Porte", waiter: "Salle", bar: "Bar", manager: "Manager" },
    tabs: { recap: "Récap", scanner: "Scanner", bar: "Bar", report: "Bilan", more: "Service" },
    manage: "Gérer l’établissement",
    searchGuests: "Nom, téléphone ou table",
    noGuests: {
      title: "Aucun résultat",
      text: "Aucune réservation de cette soirée ne correspond.",
    },
    noBookings: {
      title: "Pas encore de résa",
      text: "Chacune s’affiche ici dès qu’elle est prise.",
    },
    bookThem: "Réserver une table",
    signOutText:
      "Les données des clients seront retirées de ce téléphone. Il vous faudra du réseau pour vous reconnecter.",
    unsentTitle_one: "{{count}} action n’a pas été envoyée",
    unsentTitle_other: "{{count}} actions n’ont pas été envoyées",
    unsentText:
      "Ce qui n’est pas envoyé reste sur ce téléphone et ne partira que lorsque vous vous y reconnecterez. Si possible, attendez d’avoir du réseau.",
    stay: "Garder ma session",
  },
  shift: {
    title: "Prise de service",
    event: "Soirée",
    role: "Poste pour la soirée",
    nickname: "Surnom",
    nicknameHint: "Visible par l’équipe et les clients, à côté de vos actions.",
    start: "Prendre mon service",
    notTonight: "Ce n’est pas la soirée de ce soir. Votre service est celui du {{day}}.",
    counted: "La caisse de ce service est faite. Commencez-en un autre pour continuer.",
    nothingTaken: "Aucune recette à compter. Sans fond de caisse, laissez ces champs vides.",
    stalled: "Cette liste ne se met plus à jour. Elle peut être dépassée.",
    change: "Changer de poste ou de soirée",
    none: {
      title: "Aucune soirée prévue",
      text: "Pour prendre un service, il faut qu’un manager ait publié une soirée.",
    },
  },
  sync: {
    title: "Synchro",
    pending: "À synchroniser",
    state: {
      synced: "Synchro : tout est envoyé",
      offline: "Synchro : hors ligne, rien en attente",
      waiting: "Synchro : {{total}} en attente",
      attention: "Synchro : {{total}} à vérifier",
    },
    none: {
      title: "Tout est envoyé",
      text: "Ce que vous faites sans réseau attend ici, puis part automatiquement.",
    },
    attention: {
      label: "À vérifier",
      text: "Ces actions n’ont pas eu le résultat affiché. Elles ne bloquent rien d’autre.",
    },
    conflicts: {
      label: "Conflits dans l’établissement",
      text: "Ils viennent des téléphones restés hors ligne. Traitez chacun, puis marquez-le comme résolu.",
    },
    waiting: {
      label: "En attente d’envoi",
      text: "Ces actions sont enregistrées sur ce téléphone. Ne les ressaisissez pas.",
    },
    leftBehind: {
      label: "Resté sur ce téléphone",
      text: "D’un compte désactivé, qui ne peut plus rien envoyer. Vérifiez chaque action sur sa table, saisissez-la si elle manque, puis supprimez-la.",
    },
    tip: "Plus {{amount}} de pourboire",
    storageFailing:
      "Le stockage de ce téléphone est plein ou défaillant. Libérez de l’espace et gardez l’application ouverte jusqu’à ce que tout soit envoyé.",
    action: {
      scanEntry: "Entrée",
      undoEntry: "Entrée annulée",
      recordReentry: "Retour d’un client",
      acknowledgeCall: "Appel pris",
      placeOrder: "Commande de {{amount}}",
      chargeShortfall: "Complément de {{amount}}",
      card: "{{amount}} par CB",
      cash: "{{amount}} en espèces",
      new: "Commande remise à faire",
      preparing: "Commande lancée",
      ready: "Commande marquée prête",
      served: "Commande marquée servie",
    },
    recorded: "Action enregistrée et signalée. {{why}}",
    notApplied: "Action non prise en compte. {{why}}",
    conflict: {
      already_entered: "Tout le groupe était déjà entré : c’est une personne de trop.",
      cancelled: "La réservation avait été annulée.",
      booking_closed: "La table avait été clôturée ou annulée.",
      not_checked_in: "Personne de ce groupe n’était encore entré.",
      unavailable: "Un article était épuisé : voyez avec le bar.",
      price_changed: "Un prix n’était plus à jour : celui de la carte a été facturé.",
      shortfall_changed: "Le complément avait changé : la table a peut-être été trop facturée.",
      already_paid:
        "C’était plus que le reste à payer. L’addition de la table indique le trop-perçu.",
    },
    setAside: "Le traitement a échoué trois fois. L’action reste enregistrée sur ce téléphone.",
    gotIt: "Compris",
    settle: "Marquer résolu",
    damaged: {
      title: "Une action est illisible",
      text: "Sa copie est endommagée : elle n’a peut-être jamais été envoyée. Montrez ceci à votre manager.",
      remove: "Supprimer",
      removeTitle: "Supprimer cette action ?",
      warning:
        "C’est la seule copie. Supprimez-la une fois que votre manager en a noté le contenu.",
    },
    interrupted: {
      title: "Action interrompue",
      saved:
        "L’application s’est fermée, mais l’action est bien enregistrée. Ne la ressaisissez pas.",
      scan: "L’application s’est fermée avant le résultat du scan. La personne est-elle entrée ?",
      wentIn: "Oui, la compter",
      stayedOut: "Non, je rescanne",
    },
  },
};
