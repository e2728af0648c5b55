import type { RequestFormData, RequestMeasures } from "@chancery/shared";
import type { TFunction } from "i18next";
import type { ComponentType } from "react";
import { useTranslation } from "react-i18next";
import type { IconComponent } from "../../../components/ui";
import { useFormatters, type Formatters } from "../../../i18n";
import type { TileColor } from "../../../styles";
import type { RequestFormProps } from "../form/form-values";

export type Localizer = Formatters & { t: TFunction };

export function useLocalizer(): Localizer {
  return { ...useFormatters(), t: useTranslation().t };
}

export interface RequestSummary {
  headline: string;
  caption: string;
}

export interface RequestDetail {
  label: string;
  /** An empty value is neither shown nor read aloud. */
  value: string;
  /** A tap on the row opens this file. */
  fileUrl?: string;
}

/** Everything that the app knows about one request type. */
export interface RequestTypeView<Parsed = RequestFormData, Submitted = Parsed> {
  icon: IconComponent;
  color: TileColor;
  /** Has a key for every field that the user edits. */
  createDefaultValues(): RequestFormData;
  Fields: ComponentType<RequestFormProps>;
  /** The figures entered so far, for the preview of the route. */
  useMeasures?(props: RequestFormProps): RequestMeasures;
  /** Also called for a valid form that the server has not completed yet. */
  summarizeForm(
    form: Parsed & Partial<Submitted>,
    localizer: Localizer
  ): RequestSummary;
  /** The rows of the detail page, which are also what is read aloud. */
  listDetails(form: Submitted, localizer: Localizer): RequestDetail[];
}
