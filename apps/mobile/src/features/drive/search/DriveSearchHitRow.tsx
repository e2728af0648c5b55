import type { DriveSearchHit } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { HighlightedText, type RowProps } from "../../../components/ui";
import { DriveItemRow } from "../DriveItemRow";
import { useOpenItem } from "../use-open-item";

interface DriveSearchHitRowProps extends Pick<RowProps, "accessory"> {
  hit: DriveSearchHit;
}

/** A press opens the file at the matching page. */
export function DriveSearchHitRow({
  hit,
  accessory
}: DriveSearchHitRowProps): ReactNode {
  const { t } = useTranslation();
  const openItem = useOpenItem();
  const { item, snippet, snippetSource, pageNumber } = hit;
  const highlightProps =
    snippetSource === "name"
      ? { title: <HighlightedText variant="bodyStrong" snippet={snippet} /> }
      : {
          subtitle: (
            <>
              {pageNumber !== null &&
                `${t("drive.search.page", { number: pageNumber })} · `}
              <HighlightedText
                variant="caption"
                color="textSecondary"
                snippet={snippet}
              />
            </>
          )
        };
  return (
    <DriveItemRow
      item={item}
      hasChevron={false}
      accessory={accessory}
      onPress={() => openItem(item, pageNumber ?? undefined)}
      {...highlightProps}
    />
  );
}
