import Copy from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { DetailRow, useCopyText } from "../../../components/ui";

interface CopyableRowProps {
  label: string;
  value: string;
}

export function CopyableRow({ label, value }: CopyableRowProps): ReactNode {
  const copyText = useCopyText();
  return (
    <DetailRow
      label={label}
      value={value}
      actionIcon={Copy}
      onPress={() => copyText(value)}
    />
  );
}
