import type * as en from "../en/booking";

export const booking: typeof en.booking = {
  plan: {
    title: "Choisir une table",
    full: "Toutes les tables sont réservées. Si l’une se libère, elle apparaît ici aussitôt.",
    asList: "Afficher la liste",
    asPlan: "Afficher le plan",
    zoomIn: "Zoom avant",
    zoomOut: "Zoom arrière",
    free: "Libre",
    booked: "Réservée",
    yours: "À vous",
    category: { standard: "Standard", vip: "VIP", carre: "Carré" },
    table: "Table {{label}}",
    seats_one: "{{count}} place",
    seats_other: "{{count}} places",
    minimumOf: "{{amount}} minimum",
    seatsLabel: "Places",
    categoryLabel: "Catégorie",
    minSpend: "Minimum",
    noMinSpend: "Aucun",
    partySize: "Personnes",
    upTo: "Jusqu’à {{seats}} à cette table",
    request: "Demande particulière (facultatif)",
    requestExample: "Un anniversaire, une bouteille au frais, un accès PMR",
    confirm: "Confirmer la réservation",
    terms: "Vous réglez sur place. Annulation gratuite jusqu’à 2 heures avant le début.",
    lateTerms:
      "Vous réglez sur place. Une réservation aussi tardive ne peut être ni modifiée ni annulée dans l’application.",
    takenTonight: "Cette table est réservée pour cette soirée.",
    alreadyYours: "Vous avez déjà la table {{label}} pour cette soirée.",
    none: {
      title: "Pas encore de tables",
      text: "L’établissement n’a pas encore créé son plan de salle.",
    },
  },
  bookings: {
    title: "Réservations",
    pass: "Votre pass",
    untitled: "Réservation de table",
    showPass: "Voir mon pass",
    browse: "Voir les soirées",
    upcoming: {
      label: "À venir",
      noneTitle: "Aucune réservation à venir",
      noneText: "Réservez une table et retrouvez votre pass ici.",
    },
    past: {
      label: "Passées",
      noneTitle: "Aucune réservation passée",
      noneText: "Vous retrouverez ici les soirées terminées ou annulées.",
    },
    signedOut: {
      title: "Vos pass sont ici",
      text: "Connectez-vous pour voir toutes vos réservations.",
    },
    status: {
      confirmed: "Confirmée",
      checked_in: "Sur place",
      closed: "Clôturée",
      cancelled: "Annulée",
    },
    confirmed: {
      title: "Réservation confirmée",
      text: "Un seul pass fait entrer tout votre groupe, même sans réseau.",
      backToEvents: "Retour aux soirées",
    },
    date: "Date",
    hours: "Horaires",
    ownHours: "À votre heure",
    table: "Table",
    request: "Demande",
    people_one: "{{count}} personne",
    people_other: "{{count}} personnes",
    qr: "QR code d’entrée",
    copy: "Copier le code d’entrée {{code}}",
    copied: "Code copié",
    voided: "Cette réservation est annulée : son code n’est plus valable.",
    over: "Cette table est clôturée. Merci de votre visite.",
    cancel: {
      action: "Annuler la réservation",
      until: "Vous pouvez annuler jusqu’au {{day}} à {{time}}.",
      rule: "L’annulation est possible jusqu’à 2 heures avant le début.",
      call: "Appeler le {{phone}}",
      title: "Annuler cette réservation ?",
      text: "La table {{label}} sera remise en vente et votre pass ne sera plus valable.",
      keep: "Garder ma table",
    },
  },
};

export const bookingRefusals: typeof en.bookingRefusals = {
  table_taken: "Cette table vient d’être prise. Choisissez-en une autre.",
  already_booked: "Vous avez déjà une table pour cette soirée.",
  event_closed: "Cette soirée est terminée ou n’est plus ouverte.",
  profile_incomplete: "Ajoutez d’abord votre nom et votre téléphone dans Profil.",
  too_many_bookings:
    "Vous pouvez avoir 20 réservations à venir au maximum. Annulez-en une pour réserver à nouveau.",
  min_spend_changed:
    "Le minimum de consommation vient de changer. Vérifiez-le et confirmez à nouveau.",
  too_late:
    "Il est trop tard pour modifier cette réservation dans l’application. Contactez l’établissement.",
};
