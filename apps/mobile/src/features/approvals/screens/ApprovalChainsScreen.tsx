import type { ApprovalChain, ChainStep } from "@chancery/shared";
import type { ReactNode } from "react";
import {
  QueryView,
  Row,
  RowGroup,
  Screen,
  StatusPill
} from "../../../components/ui";
import { useApiQuery } from "../../../hooks";
import { joinParts } from "../../../i18n";
import type { StackScreenProps } from "../../../navigation";
import { useUnit } from "../../directory";
import { getStepSource } from "../admin/chain-form";
import { REQUEST_TYPE_VIEWS } from "../types";
import { useLocalizer, type Localizer } from "../types/request-type-view";

function describeApprover(step: ChainStep, { t }: Localizer): string {
  if (step.approver) return step.approver.name;
  if (step.headOfUnitName) {
    return t("approvals.chains.headOf", { unit: step.headOfUnitName });
  }
  return t(`approvals.chains.sources.${getStepSource(step)}`);
}

function describeChain({ steps }: ApprovalChain, localizer: Localizer): string {
  const { t, formatNumber } = localizer;
  if (steps.length === 0) return t("approvals.chains.none");
  return steps
    .map(step => {
      const approver = describeApprover(step, localizer);
      const threshold = joinParts(
        step.aboveAmount !== null && formatNumber(step.aboveAmount),
        step.aboveDays !== null &&
          t("approvals.days", { count: step.aboveDays })
      );
      return threshold
        ? t("approvals.chains.conditionalStep", { approver, threshold })
        : approver;
    })
    .join(" → ");
}

export function ApprovalChainsScreen({
  navigation,
  route
}: StackScreenProps<"ApprovalChains">): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { unitId } = route.params;
  const query = useApiQuery("listApprovalChains", { params: { id: unitId } });
  return (
    <Screen
      isScrollable
      title={t("approvals.chains.title")}
      subtitle={useUnit(unitId)?.name}
    >
      <QueryView query={query}>
        {({ items }) => (
          <RowGroup footnote={t("approvals.chains.footnote")}>
            {items.map(chain => (
              <Row
                key={chain.type}
                hasChevron
                icon={REQUEST_TYPE_VIEWS[chain.type].icon}
                iconColor={REQUEST_TYPE_VIEWS[chain.type].color}
                title={t(`approvals.types.${chain.type}`)}
                subtitle={describeChain(chain, localizer)}
                trailing={
                  chain.sourceUnit &&
                  chain.sourceUnit.id !== unitId && (
                    <StatusPill label={t("approvals.chains.inherited")} />
                  )
                }
                onPress={() =>
                  navigation.navigate("ApprovalChainEditor", { unitId, chain })
                }
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Screen>
  );
}
