import type * as en from "../en/service";

export const service: typeof en.service = {
  menu: {
    tab: { vip: "Carte VIP", central: "Bar central" },
    search: "Rechercher dans la carte",
    soldOut: "Épuisé",
    available: "Disponible",
    none: { title: "Cette carte est vide", text: "Essayez l’autre onglet." },
    noMatch: {
      title: "Pas à la carte",
      text: "Vérifiez l’orthographe ou essayez une rubrique, comme « vin ».",
    },
  },
  orders: {
    titleFor: "{{label}} · Commande",
    review: "Vérifier · {{amount}}",
    reviewTitle: "Vérifier la commande",
    total: "Total",
    note: "Un mot pour le bar (facultatif)",
    noteExample: "Sans glaçons, quatre verres",
    quoted: "« {{note}} »",
    alreadyServed: "Déjà servie",
    alreadyServedHint: "Elle s’ajoute à l’addition, sans passer par le bar.",
    send: "Envoyer",
    addToBill: "Ajouter à l’addition",
    tooLarge:
      "Une commande est limitée à 100 articles différents et à 1 000 000 €. Envoyez-la en deux fois.",
    barCannotSee:
      "Pas de réseau : le bar ne la verra pas tout de suite. Si vous allez la chercher, activez « Déjà servie ».",
    notAtBar:
      "À synchroniser : le bar ne l’a pas reçue. Si vous allez la chercher, marquez-la comme servie.",
    status: { new: "Nouvelle", preparing: "En cours", ready: "Prête", served: "Servie" },
    kind: {
      void: "Retiré de l’addition",
      comp: "Offert par la maison",
      reversedComp: "Remis sur l’addition",
      shortfall: "Complément au minimum",
      kept_deposit: "Acompte conservé",
    },
    voided: "Annulée",
    paid: "Payée",
    fromTable: "Par le client",
    none: { title: "Aucune commande", text: "Suivez ici chaque commande, du bar à la table." },
  },
  service: {
    title: "Service à table",
    bill: "Voir l’addition",
    notYet: "Vous pourrez commander et appeler un serveur une fois votre pass scanné à l’entrée.",
    order: "Commander",
    spend: "Dépensé",
    leftToMinimum: "Encore {{left}} pour atteindre le minimum de {{minimum}}",
    minimumMet: "Le minimum de {{minimum}} est atteint",
    aWaiter: "Un serveur",
    call: {
      idle: { title: "Appeler un serveur", text: "Quelqu’un viendra à votre table." },
      calling: { title: "Appel en cours", text: "L’équipe est prévenue." },
      answered: { title: "{{nickname}} arrive", text: "Vous pourrez rappeler dans {{wait}}" },
    },
  },
  recap: {
    room: "Toutes",
    mine: "Mon rang",
    ended: "Clôturées",
    pick: "Choisir mes tables",
    mineHint:
      "Votre téléphone ne vibre que pour les tables choisies. Sans sélection, il vibre pour toutes.",
    calling: "Appel",
    ready: "{{total}} à servir",
    note: "Note",
    seatAt: "{{label}}, libre : réserver",
    isCalling: "{{label}} appelle",
    isReady: "Une commande est prête pour {{label}}",
    moreCalls_one: "et {{count}} autre table",
    moreCalls_other: "et {{count}} autres tables",
    none: {
      room: { title: "Pas encore de tables", text: "Un manager les ajoute au plan de salle." },
      mine: {
        title: "Aucune table choisie",
        text: "Choisissez vos tables pour ne recevoir que leurs alertes.",
      },
      ended: {
        title: "Aucune table clôturée",
        text: "Vous retrouverez ici les réservations soldées ou annulées.",
      },
      search: {
        title: "Aucun résultat",
        text: "Essayez une partie du nom ou les derniers chiffres du téléphone.",
      },
    },
  },
  checkout: {
    title: "Encaisser",
    titleFor: "{{label}} · Encaisser",
    payment: "Paiement",
    all: { card: "Tout en CB", cash: "Tout en espèces" },
    plain: { card: "CB", cash: "Espèces" },
    kind: { payment: "Paiement", deposit: "Acompte", refund: "Remboursement" },
    amount: "Montant",
    amountHint: "Réduisez-le pour encaisser une partie.",
    tip: "Pourboire (facultatif)",
    plusTip: "Pourboire de {{amount}}",
    received: "Espèces reçues",
    exact: "Appoint",
    split: "Parts égales",
    unpaid: "Commandes à régler",
    wholeBill: "Toute l’addition",
    alreadyPaid: "Déjà payé",
    due: "À payer",
    owedBack: "Trop-perçu",
    depositLeft: "Acompte restant",
    insist:
      "C’est plus que l’addition connue de ce téléphone. Si la table a recommandé depuis, encaissez quand même.",
    nothingDue: "Il n’y a rien à payer sur cette addition.",
    change: "À rendre",
    short: "Il manque",
    giveBack: "À rendre : {{amount}}",
    confirm: {
      plain: "Valider le paiement",
      card: "Encaisser {{amount}} par CB",
      cash: "Encaisser {{amount}} en espèces",
      anyway: "Encaisser {{amount}} quand même",
    },
  },
  shortfall: {
    title: "{{amount}} sous le minimum de consommation",
    text: "Si c’est la dernière addition, ajoutez le complément avant d’encaisser, ou demandez à un manager de l’offrir.",
    add: "Compléter",
    managerText:
      "Si c’est la dernière addition, ajoutez ou offrez le complément avant d’encaisser.",
    addText:
      "N’ajoutez le complément que si la table a fini de commander. Seul un manager pourra le retirer.",
    confirmAdd: "Ajouter {{amount}}",
    waive: "Offrir",
    waiveTitle: "Offrir le complément",
    confirmWaive: "Offrir {{amount}}",
  },
  bar: {
    queue: {
      label: "À faire",
      noneTitle: "Tout est à jour",
      noneText:
        "Les nouvelles commandes arrivent ici. Touchez-en une pour la lancer, puis à nouveau quand elle est prête.",
    },
    ready: {
      label: "Prêtes",
      noneTitle: "Rien en attente",
      noneText:
        "Les commandes prêtes restent ici jusqu’au service, au cas où il faudrait en reprendre une.",
    },
    hint: "Touchez un bon pour le lancer, puis une fois prêt.",
    age: "{{minutes}} min",
    late: "Reçue en retard, prise à {{time}}",
    recall: "Reprendre {{label}}",
    stock: "En stock",
  },
};

export const serviceRefusals: typeof en.serviceRefusals = {
  call_open: "Un serveur a déjà été appelé.",
  cooling_down: "Un serveur vient de répondre. Vous pourrez rappeler dans un instant.",
  unavailable: "Un article de cette commande est désormais épuisé. Retirez-le et renvoyez-la.",
  price_changed: "Un prix vient de changer. Vérifiez le total et renvoyez la commande.",
  status_changed: "Quelqu’un a déjà changé le statut de cette commande.",
  already_paid:
    "Ce montant dépasse le reste dû : l’addition est déjà réglée, en tout ou en partie.",
  cash_short: "Les espèces reçues ne couvrent pas le montant.",
  shortfall_changed: "L’addition vient de changer. Vérifiez à nouveau le complément.",
};
