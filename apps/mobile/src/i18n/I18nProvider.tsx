// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import "intl-pluralrules";
import {
  translations,
  type Language,
  type Translation
} from "@chancery/shared";
import { createInstance, type i18n as I18n, type ParseKeys } from "i18next";
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode
} from "react";
import { I18nextProvider, useTranslation } from "react-i18next";
import { usePlatform } from "../platform";
import { usePreference } from "../preferences";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

export type TranslationKey = ParseKeys;

function getSupportedLanguage(languageTag: string): Language {
  return /^zh\b/i.test(languageTag) ? "zh-CN" : "en";
}

function createI18n(language: Language): I18n {
  const i18n = createInstance({
    lng: language,
    resources: Object.fromEntries(
      Object.entries(translations).map(([tag, translation]) => [
        tag,
        { translation }
      ])
    ),
    initAsync: false,
    // React Native renders text as text, so HTML escaping would corrupt names.
    interpolation: { escapeValue: false }
  });
  void i18n.init();
  return i18n;
}

export function I18nProvider({ children }: PropsWithChildren): ReactNode {
  const { device } = usePlatform();
  const [preference] = usePreference("language");
  const language =
    preference === "system"
      ? getSupportedLanguage(device.getLanguageTag())
      : preference;
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

export function useLanguage(): Language {
  return getSupportedLanguage(useTranslation().i18n.language);
}
