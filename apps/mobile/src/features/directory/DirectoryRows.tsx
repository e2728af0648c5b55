import type { DirectoryUnit, User, UserSummary } from "@chancery/shared";
import Network from "lucide-react-native/icons/network";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, IconTile, Row, type RowProps } from "../../components/ui";
import { joinParts } from "../../i18n";
import { sizes } from "../../styles";

export type Person = UserSummary & Partial<Pick<User, "title" | "unitName">>;

export function describePosition({ title, unitName }: Person): string {
  return joinParts(title, unitName);
}

/** `leading` precedes the avatar. Other props override the defaults of the `Row`. */
export function PersonRow({
  person,
  leading,
  ...rowProps
}: Partial<RowProps> & { person: Person }): ReactNode {
  return (
    <Row
      title={person.name}
      subtitle={describePosition(person)}
      hasChevron={false}
      leading={
        <>
          {leading}
          <Avatar name={person.name} url={person.avatarUrl} />
        </>
      }
      {...rowProps}
    />
  );
}

export function UnitRow({
  unit,
  leading,
  ...rowProps
}: Partial<RowProps> & { unit: DirectoryUnit }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      title={unit.name}
      subtitle={t("directory.peopleCount", { count: unit.memberCount })}
      leading={
        <>
          {leading}
          <IconTile icon={Network} color="blue" size={sizes.rowIcon} />
        </>
      }
      {...rowProps}
    />
  );
}
