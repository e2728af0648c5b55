import { localDateSchema } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { DateField, FieldRow, useSchemaForm } from "../../../components/form";
import { Button, SheetPanel } from "../../../components/ui";
import { toLocalDate, toLocalMonth, useFormatters } from "../../../i18n";
import { buildDateRangeQuery, type SearchFilter } from "./search-filters";

const dateRangeSchema = z
  .object({ from: localDateSchema, to: localDateSchema })
  .refine(({ from, to }) => from <= to, {
    path: ["to"],
    message: "end_before_start"
  });

interface DateRangeSheetProps {
  onSelect: (filter: SearchFilter) => void;
}

export function DateRangeSheet({ onSelect }: DateRangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const form = useSchemaForm({
    schema: dateRangeSchema,
    defaultValues: {
      from: `${toLocalMonth(new Date())}-01`,
      to: toLocalDate(new Date())
    },
    onSubmit: ({ from, to }) =>
      onSelect({
        label: formatDateRange(from, to),
        query: buildDateRangeQuery(from, to)
      })
  });
  return (
    <SheetPanel isPadded title={t("drive.search.chooseDates")}>
      <FieldRow>
        <DateField
          control={form.control}
          name="from"
          label={t("drive.search.from")}
        />
        <DateField
          control={form.control}
          name="to"
          label={t("drive.search.to")}
        />
      </FieldRow>
      <Button label={t("common.done")} onPress={form.submit} />
    </SheetPanel>
  );
}
