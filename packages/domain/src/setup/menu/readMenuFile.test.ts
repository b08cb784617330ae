import { expect, test } from "vitest";
import { readMenuFile } from "./readMenuFile";

const itemsIn = (text) => {
  const { rows, problems } = readMenuFile(text);
  expect(problems).toEqual([]);
  return rows.map(({ row, ...item }) => item);
};

test.each(
  Object.entries({
    "nothing unusual": "name,price\nRosé,12.50\nMagnum,1200",
    "a byte-order mark, CRLF and semicolons": "\uFEFFname;price\r\nRosé;12,50\r\nMagnum;1200\r\n",
    "tabs and € signs": "name\tprice\nRosé\t12,50 €\nMagnum\t€1,200.00",
    "quoted decimal commas": 'name,price\nRosé,"12,50"\nMagnum,"1\u202F200,00"',
    "French headers in another order": "PRIX TTC (€);Désignation\n12€50;Rosé\n1200;Magnum",
    "a title and empty rows": "Carte, été;;\n;;\n;Nom;Prix en €\n;Rosé;12,5\n;;\n\n;Magnum;1200",
    "a repeated header": "Name,Price\nRosé,12.50\nName,Price\nMagnum,1200",
    "padding and decomposed accents": " Item_Name , Price \r Rose\u0301 , 12.50 \rMagnum,1200,",
    totals: "name;price\nRosé;12,50\nSous-total;12,50 EUR\nMagnum;1200\nTOTAL TTC :;1 212,50",
    "a total under the tabs": "tab,name,price\n,Rosé,12.50\n,Magnum,1200\nTotal,,1212.50",
    "a code fence": "```csv\nname,price\nRosé,12.50\nMagnum,1200\n```",
    "ruled lines": "| Name | Price |\n|:---|---:|\n| Rosé | 12,50 |\n| Magnum | 1200 |\n=====",
    "two columns and no header": "Rosé\t12,50\nMagnum\t1200",
  }),
)("a menu with %s gives the same items", (_form, text) => {
  expect(itemsIn(text)).toEqual([
    { name: "Rosé", priceCents: 1_250 },
    { name: "Magnum", priceCents: 120_000 },
  ]);
});

test("a blank tab or section is the one above, but a section stops with its tab", () => {
  const text = "Onglet;Rubrique;Nom;Prix;Dispo\nVIP;Gin;;;\n;;Dry;210;épuisé\nBar;;Cola;7;VRAI";
  expect(itemsIn(text)).toEqual([
    { tab: "vip", section: "Gin", name: "Dry", priceCents: 21_000, available: false },
    { tab: "central", name: "Cola", priceCents: 700, available: true },
  ]);
});

test("a drink may be called Total, given a section", () => {
  expect(itemsIn("section,name,price\nShots,Total,6\n,Total Eclipse,7")).toHaveLength(2);
});

test("columns that mean nothing here are named", () => {
  expect(readMenuFile("name,supplier,price\nCola,Acme,7").ignoredColumns).toEqual(["supplier"]);
});

test.each([
  "name,price,stock\nRosé,12,50",
  "name,price,par level\nRosé,12,50\nGin,9,6\nRum,8,n/a\nAle,5,",
  "name,price,available\nRosé,12,1",
  "name,price,notes\nRosé,12,75 cl",
  "name,price,notes\nRosé,12.00,50",
  "name;price;notes\nRosé;12;50",
])("a real number beside a whole price is left alone: %j", (text) => {
  expect(itemsIn(text)[0]).toMatchObject({ name: "Rosé", priceCents: 1_200 });
});

test("each problem names its row as a spreadsheet numbers it", () => {
  const rows = [";5", "Gin;", "Rum;ask", "Port;1.200", "Ale;5;roof", "Kir;5;vip;maybe"];
  const { problems } = readMenuFile(["Title", "", "name;price;tab;available", ...rows].join("\n"));
  expect(problems).toMatchObject([
    { row: 4, problem: "name_empty" },
    { row: 5, problem: "price_empty" },
    { row: 6, problem: "price_not_an_amount", value: "ask" },
    { row: 7, problem: "price_ambiguous", value: "1.200" },
    { row: 8, problem: "unknown_tab", value: "roof" },
    { row: 9, problem: "unknown_availability", value: "maybe" },
  ]);
});

const savedAs = (encoding) => Buffer.from("name;price\nRosé;12,50", encoding).toString();

test.each([
  ["an unquoted decimal comma", "name,price\nRosé,12,50", "extra_cells"],
  ["one that spills into an empty column", "name,price,notes\nRosé,12,50,", "extra_cells"],
  ["one that fills a column of notes", "name,price,notes\nRosé,12,50", "price_split"],
  ["one that fills the section", "name,price,section\nRosé,12,50 €", "price_split"],
  ["one among words", "name,price,supplier\nGin,9,Acme\nRosé,12,5", "price_split"],
  ["one among rows that stop short", "name,price,supplier\nGin,9\nRosé,12,50", "price_split"],
  ["a quote left open", 'name,price\n"Rosé,12\nGin,14', "stray_quote"],
  ["a very long name", `name,price\n${"a".repeat(81)},1`, "too_long"],
  ["Latin-1", savedAs("latin1"), "not_utf8"],
  ["UTF-16", savedAs("utf16le"), "not_utf8"],
  ["a workbook", "PK\x03\x04\0", "workbook"],
  ["prose", "Rosé 12,50", "no_header"],
  ["no prices", "name,cost\nRosé,3", "no_price_column"],
  ["no names", "thing,price\nRosé,3", "no_name_column"],
  ["two price columns", "name,price,prix\nRosé,3,4", "repeated_column"],
  ["a header alone", "name,price\n", "no_rows"],
  ["over 1 MB in fewer characters", "é".repeat(500_001), "too_big"],
  ["2,001 items", `name,price${"\nGin,1".repeat(2_001)}`, "too_many_items"],
])("%s is refused for its cause", (_form, text, problem) => {
  expect(readMenuFile(text).problems).toMatchObject([{ problem }]);
});
