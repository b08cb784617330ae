import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TESTS = ["**/*.test.{ts,tsx}", "**/test/**", "tests/**", "e2e/**"];
const ON_PHONES = ["apps/mobile/**/*.{ts,tsx}", "packages/domain/**/*.ts"];

const ban = (regex, message) => ({ regex, message });
const DEV = ban("^@banquette/dev|(^|/)dev/", "Product code never imports dev tooling.");
const SERVER = ban("^@banquette/functions|/functions/src/", "Share it through the domain.");
const APP = ban("^@banquette/mobile|(^|/)apps/|^@/|^react|^expo", "Share it through the domain.");
const FIREBASE = ban(
  "^@?firebase(-[a-z]+)?(/|$)",
  "In the app, only lib/firebase imports Firebase.",
);

/** Imports run one way, from the first of these to the last. */
const LAYERS = ["app", "components", "hooks", "store", "lib"];
const above = (layer) =>
  ban(
    `^(@/|(\\.\\./)+)(${LAYERS.slice(0, LAYERS.indexOf(layer)).join("|")})/`,
    `Imports run one way: ${LAYERS.join(" → ")} → domain.`,
  );

const boundary = (files, ...patterns) => ({
  files: [files],
  ignores: TESTS,
  rules: { "no-restricted-imports": ["error", { patterns: [DEV, ...patterns] }] },
});

const MISSING_ON_HERMES = "Hermes lacks this, or gets it wrong on iOS.";

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", ".local", "**/expo-env.d.ts"]),
  { files: ["apps/mobile/**", "dev/{panel,device}/**"], extends: [expo] },
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
      // Stores and hooks hand out closures, which have no `this` to lose.
      "@typescript-eslint/unbound-method": "off",
      // The compiler resolves imports, and far faster.
      ...Object.fromEntries(
        [
          "default",
          "export",
          "named",
          "namespace",
          "no-named-as-default",
          "no-named-as-default-member",
          "no-unresolved",
        ].map((rule) => [`import/${rule}`, "off"]),
      ),
    },
  },
  { files: [...TESTS, "**/*.{js,cjs}"], extends: [typescript.configs.disableTypeChecked] },
  {
    files: ["**/*.cjs", "apps/mobile/*.js", "apps/mobile/test/**"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },

  boundary("packages/domain/**", APP, SERVER, FIREBASE),
  boundary("functions/**", APP),
  boundary("apps/mobile/**", SERVER, FIREBASE),
  ...LAYERS.slice(1).map((layer) =>
    boundary(`apps/mobile/${layer}/**`, SERVER, FIREBASE, above(layer)),
  ),
  boundary("apps/mobile/lib/firebase/**", SERVER, above("lib")),

  // Mistakes that show only on a phone.
  {
    files: ON_PHONES,
    ignores: [...TESTS, "**/*.web.{ts,tsx}"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "ImportDeclaration[source.value=/^es-toolkit(.[a-z]+)?$/]",
          message: "Metro bundles a whole module: import es-toolkit/array/uniq and the like.",
        },
        {
          selector:
            ":matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > JSXExpressionContainer > Literal",
          message: "On a phone, even a space must be inside a Text.",
        },
      ],
      "no-restricted-globals": [
        "error",
        { name: "crypto", message: "Use expo-crypto." },
        { name: "__DEV__", message: "The dev entry hands in whatever differs." },
      ],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: MISSING_ON_HERMES },
        { property: "formatToParts", message: MISSING_ON_HERMES },
        ...[
          "RelativeTimeFormat",
          "ListFormat",
          "Segmenter",
          "DisplayNames",
          "supportedValuesOf",
        ].map((property) => ({ object: "Intl", property, message: MISSING_ON_HERMES })),
        {
          object: "Alert",
          property: "alert",
          message: "It does nothing on web: use ConfirmSheet.",
        },
      ],
    },
  },
);
