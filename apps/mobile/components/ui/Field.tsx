import { useState, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { colors, fonts, radii, sizes, space } from "@/lib/design/tokens";
import { Icon, type IconName } from "./Icon";
import { Column } from "./Layout";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false } as const;

/** The keypad, autofill and correction that each kind of value needs. */
const KINDS = {
  text: {},
  paragraph: { multiline: true },
  name: { autoComplete: "name", autoCapitalize: "words", autoCorrect: false },
  email: { ...VERBATIM, autoComplete: "email", inputMode: "email" },
  phone: { autoComplete: "tel", inputMode: "tel" },
  identifier: { ...VERBATIM, autoComplete: "username" },
  password: { ...VERBATIM, autoComplete: "current-password" },
  newPassword: { ...VERBATIM, autoComplete: "new-password" },
  oneTimeCode: { autoComplete: "one-time-code", inputMode: "numeric" },
  code: { autoCapitalize: "characters", autoCorrect: false, autoComplete: "off" },
  amount: { inputMode: "decimal", autoComplete: "off", selectTextOnFocus: true },
  url: { ...VERBATIM, inputMode: "url" },
  search: { ...VERBATIM, role: "searchbox", enterKeyHint: "search", autoComplete: "off" },
} satisfies Record<string, TextInputProps>;

export interface FieldProps extends Pick<
  TextInputProps,
  "placeholder" | "autoFocus" | "onSubmitEditing" | "editable"
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  kind?: keyof typeof KINDS;
  hint?: string;
  error?: string | null;
  leading?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  kind = "text",
  hint,
  error,
  leading,
  onBlur,
  ...input
}: FieldProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const isSearch = kind === "search";
  const isSecret = kind === "password" || kind === "newPassword";
  const borderColor = error ? theme.bad.solid : focused ? theme.accent.solid : colors.outline;

  return (
    <Column gap="sm">
      {!isSearch && (
        <Text aria-hidden variant="strongMeta" ink="copy">
          {label}
        </Text>
      )}
      <View style={[styles.box, { borderColor }]}>
        {isSearch ? <Icon name="search" ink="secondary" /> : leading}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholder={isSearch ? label : undefined}
          placeholderTextColor={colors.secondary}
          selectionColor={theme.accent.solid}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          secureTextEntry={isSecret && !revealed}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[styles.input, kind === "paragraph" && styles.paragraph]}
          {...KINDS[kind]}
          {...input}
        />
        {isSecret && (
          <Accessory
            icon={revealed ? "eye-off" : "eye"}
            label={t(revealed ? "common.conceal" : "common.reveal")}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {isSearch && input.value !== "" && (
          <Accessory
            icon="close-circle"
            label={t("common.clear")}
            onPress={() => input.onChangeText("")}
          />
        )}
      </View>
      {error ? (
        <Text role="alert" variant="meta" ink="bad">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text variant="meta" ink="secondary">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

function Accessory({ icon, ...props }: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <Tappable style={styles.accessory} {...props}>
      <Icon name={icon} ink="secondary" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radii.field,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    // The box shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  paragraph: { minHeight: 96, maxHeight: 200, paddingVertical: space.lg, textAlignVertical: "top" },
  accessory: {
    width: sizes.touch,
    height: sizes.touch,
    marginRight: -space.md,
    alignItems: "center",
    justifyContent: "center",
  },
});
