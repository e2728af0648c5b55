import { requestTypeSchema, type RequestType } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipGroup } from "../../../components/ui";

interface RequestTypeFilterProps {
  value: RequestType | undefined;
  onChange: (type: RequestType | undefined) => void;
}

export function RequestTypeFilter({
  value,
  onChange
}: RequestTypeFilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipGroup isScrollable>
      {[undefined, ...requestTypeSchema.options].map(type => (
        <Chip
          key={type ?? "all"}
          label={t(`approvals.typeGroups.${type ?? "all"}`)}
          isSelected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </ChipGroup>
  );
}
