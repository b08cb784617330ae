import type * as en from "../en/manage";

export const manage: typeof en.manage = {
  manage: {
    title: "Gestion",
    setUp: "Configurez votre club",
    saved: "Enregistré.",
    progress: "{{done}} sur {{total}}",
    next: "Suivant : {{step}}",
    nextEvent: "Prochaine soirée",
    shift: "Service et compte",
    shiftHint: "Prendre un service ou se déconnecter",
    state: { done: "Fait", needed: "Requis", optional: "Plus tard" },
    branding: { title: "Identité", todo: "Ajoutez votre adresse, votre logo et vos couleurs" },
    floor: {
      title: "Plan de salle",
      todo: "Placez les tables ouvertes à la réservation",
      summary_one: "{{count}} table",
      summary_other: "{{count}} tables",
    },
    events: {
      title: "Soirées",
      todo: "Publiez une soirée pour ouvrir les réservations",
      summary_one: "{{count}} soirée ouverte à la réservation",
      summary_other: "{{count}} soirées ouvertes à la réservation",
    },
    menu: {
      title: "Carte",
      todo: "Saisissez-la ou importez un tableau",
      summary_one: "{{count}} article",
      summary_other: "{{count}} articles",
    },
    team: {
      title: "Équipe",
      todo: "Ajoutez le personnel d’accueil, de salle et de bar",
      summary_one: "{{count}} compte actif",
      summary_other: "{{count}} comptes actifs",
    },
    hidden: {
      tag: "Masqué aux clients",
      title: "Quelques étapes avant l’ouverture",
      text: "Une adresse, une table et une soirée publiée suffisent pour la mise en ligne.",
    },
    ready: {
      title: "Tout est prêt",
      text: "Après la mise en ligne, les clients pourront trouver {{name}} dans l’application et réserver une table.",
      action: "Mettre en ligne",
      done: "{{name}} est en ligne.",
    },
    live: {
      tag: "En ligne",
      title: "Réservations ouvertes",
      text: "Les clients trouvent {{name}} dans l’application. Ils voient vos modifications aussitôt.",
    },
    hide: {
      action: "Masquer aux clients",
      title: "Masquer {{name}} ?",
      text: "L’établissement quitte la liste et ne prend plus de réservations. Celles déjà faites restent valables à l’entrée.",
    },
  },
  branding: {
    name: "Nom",
    city: "Ville",
    address: "Adresse",
    phone: "Téléphone (facultatif)",
    phoneHint: "Indiqué aux clients quand il est trop tard pour annuler dans l’application.",
    logo: "Logo",
    logoHint: "Préférez une image carrée.",
    primaryColor: { label: "Couleur principale", hint: "En fond des en-têtes et sur les pass." },
    accentColor: {
      label: "Couleur d’accent",
      hint: "Boutons et tables libres. Une teinte sombre est éclaircie pour rester lisible.",
    },
    swatches: "{{label}} : suggestions",
    swatch: {
      ember: "Braise",
      gold: "Or",
      lime: "Citron vert",
      jade: "Jade",
      sky: "Ciel",
      violet: "Violet",
      rose: "Rose",
    },
    preview: "Ce que voient les clients",
  },
  timeZone: {
    label: "Fuseau horaire",
    search: "Rechercher une ville",
    now: "Il est {{time}}",
    changed:
      "Les soirées déjà prévues restent fixées au même instant : vérifiez leurs horaires après l’enregistrement.",
    none: {
      title: "Aucun fuseau trouvé",
      text: "Essayez la capitale de votre pays, ou un nom complet comme America/New_York.",
    },
  },
  picture: {
    choose: "Choisir une photo",
    link: "Coller un lien",
    linkLabel: "Lien vers une image",
    useLink: "Utiliser ce lien",
    remove: "Retirer",
  },
  team: {
    add: "Ajouter un compte",
    create: "Créer le compte",
    search: "Nom ou identifiant",
    name: "Nom",
    loginHint: "Il sert à se connecter et ne pourra pas être modifié.",
    passwordHint: "Nous en avons généré un. Gardez-le ou saisissez-en un autre.",
    roles: "Postes autorisés",
    role: {
      door: "Scanne les pass, compte les entrées",
      waiter: "Prend les appels et les commandes, encaisse",
      bar: "Prépare les commandes",
      manager: "Tous les postes, la gestion et les bilans",
    },
    account: "Compte d’équipe",
    you: "Vous",
    inactive: "Désactivé",
    noLogin: "Sans accès",
    none: { title: "Aucun résultat", text: "Vérifiez l’orthographe ou ajoutez un compte." },
    edit: "Modifier le nom ou les postes",
    reset: {
      action: "Changer le mot de passe",
      text: "{{name}} devra se reconnecter sur tous ses appareils. Ce qui attend sur son téléphone sera envoyé ensuite.",
      ownText: "Vous devrez vous reconnecter sur tous vos appareils, y compris celui-ci.",
    },
    deactivate: {
      action: "Désactiver",
      title: "Désactiver {{name}} ?",
      text: "Ce compte est aussitôt déconnecté et ne peut plus se connecter. Ses commandes et ses encaissements sont conservés.",
    },
    reactivate: {
      action: "Réactiver",
      title: "Réactiver {{name}} ?",
      text: "Ce compte retrouve ses postes, avec le même mot de passe.",
    },
    handover: {
      title: "À transmettre à {{name}}",
      text: "Le mot de passe ne sera plus affiché. Les deux sont à saisir dans Connexion équipe.",
      copy: "Copier les deux",
      message: "Identifiant : {{login}}\nMot de passe : {{password}}",
      copied: "Copié",
    },
  },
};

export const manageRefusals: typeof en.manageRefusals = {
  setup_incomplete: "Pour la mise en ligne, il faut une adresse, une table et une soirée publiée.",
  not_a_picture: "Ce fichier n’est pas une image lisible. Essayez un JPEG ou un PNG.",
  picture_expired:
    "Cette photo est restée trop longtemps sans être enregistrée. Choisissez-la à nouveau.",
  picture_too_large: "Impossible de ramener cette image sous 500 ko. Essayez-en une autre.",
  login_taken:
    "Cet identifiant est déjà pris, ici ou dans un autre établissement. Choisissez-en un autre.",
  last_manager: "C’est le dernier manager de l’établissement. Nommez-en d’abord un autre.",
};

export const manageProblems: typeof en.manageProblems = {
  picture_link: "Collez un lien commençant par https://.",
  hex_colour: "Saisissez un code couleur, comme #F44A22.",
  staff_identifier: "Utilisez 3 à 40 lettres, chiffres, points ou tirets, sans espaces ni accents.",
  no_role: "Choisissez au moins un poste.",
};
