import type * as en from "../en/floor";

export const floor: typeof en.floor = {
  table: {
    more: "Plus",
    addOrder: "Commander",
    repeat: "La même",
    markServed: "Servir",
    acknowledge: "Je prends",
    callTaken: "{{nickname}} a pris l’appel",
    arrived: "Entrées {{entriesCount}}/{{partySize}}",
    noShow: "No-show",
    paymentPending: "Paiement à synchroniser",
    noteBy: "Note d’équipe · {{nickname}}",
    needsSignal: "Ces actions demandent du réseau, contrairement aux commandes et aux paiements.",
    settledOffline: {
      title: "Les commandes précédentes sont réglées",
      text: "Elles réapparaîtront au retour du réseau.",
    },
    reason: "Motif",
    reasonHint: "Conservé avec votre nom, pour le manager. Le client ne le voit jamais.",
    note: {
      action: "Ajouter une note d’équipe",
      label: "Note",
      hint: "Seule l’équipe peut la lire.",
    },
    resize: { action: "Modifier le nombre de personnes" },
    move: {
      action: "Changer de table",
      text: "L’addition, les commandes en cours et le code d’entrée suivent. Le minimum de consommation reste celui convenu.",
      confirm: "Transférer",
    },
    deposit: {
      action: "Enregistrer un acompte",
      text: "Il est déduit de l’addition. Versé avant l’ouverture, il n’entre pas dans la caisse de la soirée.",
      confirm: "Enregistrer l’acompte",
    },
    void: {
      action: "Annuler une commande ou une ligne",
      which: "Commande concernée",
      choose: "Choisissez une commande",
      another: "Changer de commande",
      howMany: "Quantité à retirer",
      none: "Il ne reste rien à annuler.",
      confirm: "Annuler {{amount}}",
    },
    comp: {
      action: "Offrir une partie de l’addition",
      text: "L’addition est de {{amount}}. Le client verra « Offert par la maison ».",
      confirm: "Offrir",
    },
    reverseComp: {
      action: "Annuler un offert",
      text: "Pour un offert saisi par erreur. Ce montant revient sur l’addition.",
      confirm: "Remettre sur l’addition",
    },
    keepDeposit: {
      action: "Conserver l’acompte",
      text: "L’établissement le garde, et ne le doit plus au client.",
      confirm: "Conserver {{amount}}",
    },
    refund: {
      action: "Rembourser le client",
      text: "Pour une somme que vous rendez. Elle est déduite de votre caisse.",
      beforeDoors:
        "Pour une somme que vous rendez. Avant l’ouverture, elle ne compte pas dans la caisse de la soirée.",
      confirm: "Rembourser",
    },
    reverse: {
      action: "Annuler un paiement",
      text: "Pour un paiement saisi par erreur. Son montant est de nouveau dû, et sort de toute caisse où il était compté.",
      none: "Aucun paiement sur cette addition.",
      confirm: "Annuler le paiement",
    },
    release: {
      action: "Libérer ou annuler",
      text: "La table est libérée, le pass n’est plus valable et le client est prévenu.",
      noAccount:
        "La table est libérée et le pass n’est plus valable. Ce client n’a pas de compte : prévenez-le vous-même.",
      no_show: "Le client n’est pas venu",
      cancelled_by_venue: "Annuler pour le client",
      deposit:
        "Un manager conserve ou rembourse ensuite l’acompte, depuis le menu Plus de cette table.",
      confirm: "Libérer la table",
    },
    close: {
      action: "Clôturer la table",
      title: "Clôturer cette table ?",
      text: "La table est remise en vente. Vous pouvez la rouvrir tant qu’elle reste libre.",
      missing_one: "{{count}} personne du groupe n’est pas arrivée et sera refusée à l’entrée.",
      missing_other:
        "{{count}} personnes du groupe ne sont pas arrivées et seront refusées à l’entrée.",
      notYet: "Soldez d’abord l’addition",
      due: "Il reste {{amount}} à payer.",
      owedBack: "Il y a {{amount}} de trop-perçu. Un manager le rembourse, depuis le menu Plus.",
      unserved: "Une commande n’est pas marquée comme servie.",
    },
    reopen: {
      action: "Rouvrir la table",
      title: "Rouvrir cette table ?",
      text: "Le groupe peut à nouveau commander et son pass redevient valable.",
    },
  },
  walkIn: {
    title: "Nouvelle résa",
    name: "Nom du client",
    phone: "Téléphone (facultatif)",
    seatNow: "Installer maintenant",
    seatNowHint: "Tout le groupe est compté comme entré.",
    bookAndSeat: "Réserver et installer",
    held: "bloquée",
    needsSignal: "Il faut du réseau pour réserver, afin de ne pas attribuer une table deux fois.",
    noTable: "Aucune table assez grande n’est libre.",
  },
};

export const floorRefusals: typeof en.floorRefusals = {
  too_few_seats: "Cette table n’a pas assez de places.",
  more_inside: "Il y a déjà plus de personnes entrées.",
  party_inside: "Ce groupe est déjà arrivé.",
  not_started: "La soirée n’a pas commencé : il est trop tôt pour un no-show.",
  not_settled: "L’addition n’est pas encore soldée.",
  under_minimum:
    "La table n’a pas atteint son minimum de consommation. Ajoutez le complément dans Encaisser, ou demandez à un manager de l’offrir.",
  table_reseated: "Un autre groupe occupe maintenant cette table.",
  guest_reseated: "Ce client a réservé une autre table depuis.",
  needs_manager: "Le bar a lancé cette commande : seul un manager peut l’annuler.",
  already_corrected: "Quelqu’un l’a déjà fait.",
  more_than_bill:
    "Ce montant dépasse ce qui reste sur l’addition. Pour retirer un article offert, un manager annule d’abord l’offert.",
  more_than_comped: "Ce montant dépasse ce qui a été offert sur cette addition.",
  more_than_owed:
    "Ce montant dépasse le trop-perçu. Saisissez d’abord une annulation ou un offert.",
};
