import type { FormFile } from "@chancery/client";
import {
  MAX_EXPENSE_ITEMS,
  sumAmounts,
  type SubmittedForms
} from "@chancery/shared";
import type { TFunction } from "i18next";
import Plus from "lucide-react-native/icons/plus";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import type { ReactNode } from "react";
import { useFieldArray, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  DateField,
  FieldRow,
  NumberField,
  SelectField,
  TextField
} from "../../../components/form";
import { Button, Card, useToast } from "../../../components/ui";
import { joinParts, toLocalDate, useFormatters } from "../../../i18n";
import { FileField } from "../../files";
import { CardHeading } from "../CardHeading";
import { useFormData, type RequestFormProps } from "../form/form-values";
import { TotalPanel } from "../form/TotalPanel";
import type { RequestTypeView } from "./request-type-view";

const CATEGORIES = [
  "transport",
  "lodging",
  "meals",
  "supplies",
  "training",
  "other"
] as const;

interface ExpenseItemValues {
  category: string;
  amount: number | null;
  date: string;
  description: string;
  receiptUrl: FormFile | null;
}

type ExpenseValues = { items: ExpenseItemValues[] };

function createItem(): ExpenseItemValues {
  return {
    category: "",
    amount: null,
    date: toLocalDate(new Date()),
    description: "",
    receiptUrl: null
  };
}

/** The API accepts any category; one that the form does not offer is shown as written. */
function translateCategory(t: TFunction, category: string): string {
  const knownCategory = CATEGORIES.find(candidate => candidate === category);
  return knownCategory
    ? t(`approvals.expense.categories.${knownCategory}`)
    : category;
}

function useExpenseMeasures(props: RequestFormProps): { amount: number } {
  const { items } = useFormData<ExpenseValues>(props);
  return { amount: sumAmounts(items.map(item => item.amount || 0)) };
}

interface ExpenseItemCardProps extends RequestFormProps {
  index: number;
  onRemove?: () => void;
}

function ExpenseItemCard({
  form: { control },
  index,
  onRemove
}: ExpenseItemCardProps): ReactNode {
  const { t } = useTranslation();
  const path = `formData.items.${index}` as const;
  const title = t("approvals.expense.itemNumber", { number: index + 1 });
  return (
    <Card>
      <CardHeading title={title} onRemove={onRemove} />
      <SelectField
        control={control}
        name={`${path}.category`}
        label={t("approvals.expense.category")}
        options={CATEGORIES.map(value => ({
          value,
          label: translateCategory(t, value)
        }))}
      />
      <FieldRow hasDates>
        <NumberField
          control={control}
          name={`${path}.amount`}
          label={t("approvals.expense.amount")}
          placeholder="0.00"
        />
        <DateField
          control={control}
          name={`${path}.date`}
          label={t("approvals.date")}
        />
      </FieldRow>
      <TextField
        control={control}
        name={`${path}.description`}
        label={t("approvals.expense.description")}
        placeholder={t("approvals.form.optional")}
      />
      <FileField
        control={control}
        name={`${path}.receiptUrl`}
        label={t("approvals.expense.receipt")}
      />
    </Card>
  );
}

function ExpenseFields(props: RequestFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { showToast } = useToast();
  const { items } = useFormData<ExpenseValues>(props);
  const { amount } = useExpenseMeasures(props);
  const { fields, append, insert, remove } = useFieldArray({
    control: props.form.control as unknown as Control<{
      formData: ExpenseValues;
    }>,
    name: "formData.items"
  });

  function removeItem(index: number): void {
    const removedItems = items.slice(index, index + 1);
    remove(index);
    showToast(t("approvals.expense.itemRemoved"), {
      action: {
        label: t("common.undo"),
        onPress: () => insert(index, removedItems, { shouldFocus: false })
      }
    });
  }

  return (
    <>
      {fields.map((field, index) => (
        <ExpenseItemCard
          key={field.id}
          {...props}
          index={index}
          onRemove={fields.length > 1 ? () => removeItem(index) : undefined}
        />
      ))}
      {fields.length < MAX_EXPENSE_ITEMS && (
        <Button
          isCompact
          variant="secondary"
          icon={Plus}
          label={t("approvals.expense.addItem")}
          onPress={() => append(createItem(), { shouldFocus: false })}
        />
      )}
      <TotalPanel
        label={t("approvals.expense.total")}
        value={formatMoney(amount)}
      />
    </>
  );
}

export const expenseView: RequestTypeView<SubmittedForms["expense"]> = {
  icon: ReceiptText,
  color: "amber",
  createDefaultValues: (): ExpenseValues => ({ items: [createItem()] }),
  Fields: ExpenseFields,
  useMeasures: useExpenseMeasures,
  summarizeForm: ({ items, total }, { t, formatMoney }) => ({
    headline: t("approvals.expense.headline", { amount: formatMoney(total) }),
    caption: joinParts(
      ...new Set(items.map(item => translateCategory(t, item.category)))
    )
  }),
  listDetails: ({ items }, { t, formatMoney, formatDate }) =>
    items.map(item => ({
      label: joinParts(formatDate(item.date), item.description),
      value: joinParts(
        translateCategory(t, item.category),
        formatMoney(item.amount)
      ),
      fileUrl: item.receiptUrl
    }))
};
