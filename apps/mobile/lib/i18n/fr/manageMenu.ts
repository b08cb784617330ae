import type * as en from "../en/manageMenu";

const TOO_MANY_ITEMS = "Une carte peut compter 2 000 articles au maximum.";

export const manageMenu: typeof en.manageMenu = {
  menuEditor: {
    title: "Carte",
    tabLabel: "Onglet",
    search: "Article ou rubrique",
    none: {
      title: "Cet onglet est encore vide",
      text: "Ajoutez les articles un par un ou importez un tableau.",
    },
    noMatch: {
      title: "Aucun résultat",
      text: "Vérifiez l’orthographe ou regardez dans l’autre onglet.",
    },
    import: "Importer",
    export: "Exporter",
    reorder: "Classer",
    moveUp: "Monter {{name}}",
    moveDown: "Descendre {{name}}",
    addItem: "Ajouter",
    newItem: "Nouvel article",
    editItem: "Modifier l’article",
    editSection: "Modifier la rubrique",
    sectionNamed: "la rubrique {{section}}",
    edit: "Modifier {{name}}",
    name: "Nom",
    price: "Prix (€)",
    section: "Rubrique",
    sectionExample: "Champagnes, Cocktails, Softs",
    available: "Disponible",
    isAvailable: "{{name}} est disponible",
    soldOut: "Épuisé",
    removeItem: {
      action: "Retirer l’article",
      title: "Retirer {{name}} ?",
      text: "L’article quitte la carte, mais reste sur les commandes déjà prises.",
    },
    removeSection: {
      action: "Retirer la rubrique",
      title: "Retirer {{section}} ?",
      text_one: "Son article quitte la carte, mais reste sur les commandes déjà prises.",
      text_other:
        "Ses {{count}} articles quittent la carte, mais restent sur les commandes déjà prises.",
    },
  },
  menuImport: {
    title: "Importer une carte",
    intro:
      "Les colonnes Nom et Prix sont obligatoires ; Rubrique, Onglet et Disponible sont facultatives. Les articles déjà à la carte sont mis à jour, et rien n’est supprimé.",
    example: "Par exemple",
    exampleColumns: "Rubrique|Vins|Bières\nNom|Rosé|Blonde\nPrix|45|7,50",
    chooseFile: "Choisir un fichier CSV",
    paste: "Ou collez les lignes d’un tableur",
    pasteHint: "Copiez aussi la ligne d’en-tête.",
    pasted: "Lignes collées",
    file: "Votre fichier",
    preview: "Aperçu",
    change: "Modifier",
    intoTab: "Les lignes sans onglet vont dans",
    otherSection: "Autres",
    ignored: "Colonnes ignorées : {{columns}}",
    outcome: { added: "Nouveau", updated: "Modifié", unchanged: "Inchangé" },
    tally: {
      added: "{{count}} à ajouter",
      updated: "{{count}} à modifier",
      unchanged: "{{count}} déjà à jour",
    },
    was: "Avant : {{before}}",
    action_one: "Importer {{count}} article",
    action_other: "Importer {{count}} articles",
    upToDate: "La carte correspond déjà à ces lignes.",
    done_one: "{{count}} article importé",
    done_other: "{{count}} articles importés",
    overtaken:
      "Quelqu’un vient de modifier la carte : rien n’a été importé. Vérifiez à nouveau l’aperçu.",
    blocked_one: "Rien ne sera importé tant que ce problème n’est pas corrigé.",
    blocked_other: "Rien ne sera importé tant que ces {{count}} problèmes ne sont pas corrigés.",
    row: "Ligne {{row}}",
    wholeFile: "Import impossible",
    problem: {
      too_big: "Un import ne peut pas dépasser 1 Mo.",
      workbook:
        "C’est un classeur, pas un fichier CSV. Enregistrez-le en « CSV UTF-8 » ou collez ses lignes.",
      not_utf8:
        "Ce texte n’est pas en UTF-8 : les accents et le signe € seraient perdus. Enregistrez-le en « CSV UTF-8 » ou collez ses lignes.",
      unreadable: "Cet appareil n’a pas pu ouvrir le fichier.",
      no_header: "Aucune ligne d’en-tête trouvée. Inscrivez Nom et Prix en haut de leurs colonnes.",
      no_name_column: "L’en-tête n’a pas de colonne Nom.",
      no_price_column: "L’en-tête n’a pas de colonne Prix.",
      repeated_column: "Ces colonnes font double emploi : {{value}}. Gardez-en une seule.",
      no_rows: "Il n’y a aucun article.",
      too_many_items: TOO_MANY_ITEMS,
      stray_quote: "Une cellule commence par un guillemet qui n’est pas refermé.",
      extra_cells:
        "Cette ligne a plus de cellules que l’en-tête. Mettez entre guillemets tout nom ou prix qui contient le séparateur.",
      price_split:
        "« {{value}} » ressemble à un prix coupé en deux par sa virgule. Écrivez le prix avec un point, comme 12.50 ou 12.00.",
      name_empty: "Il manque le nom.",
      too_long: "Un nom ou une rubrique ne peut pas dépasser 80 caractères.",
      price_empty:
        "Il manque le prix. Si cette ligne est un titre, placez-le dans une colonne Rubrique.",
      price_not_an_amount: "« {{value}} » n’est pas un prix en euros, comme 12,50.",
      price_ambiguous: "« {{value}} » : milliers ou centimes ? Écrivez par exemple 1000 ou 1,00.",
      price_too_large: "« {{value}} » dépasse 1 000 000 €.",
      unknown_tab: "« {{value}} » n’est pas un onglet. Écrivez VIP ou Bar central.",
      unknown_availability: "Sous Disponible, écrivez Oui ou Non au lieu de « {{value}} ».",
      repeated_item: "« {{value}} » figure déjà à la ligne {{firstRow}}.",
      which_item:
        "« {{value}} » figure dans plusieurs rubriques de la carte. Précisez laquelle dans une colonne Rubrique.",
    },
  },
};

export const manageMenuRefusals: typeof en.manageMenuRefusals = {
  item_exists: "Cette rubrique contient déjà un article de ce nom.",
  too_many_items: TOO_MANY_ITEMS,
};

export const manageMenuProblems: typeof en.manageMenuProblems = {};
