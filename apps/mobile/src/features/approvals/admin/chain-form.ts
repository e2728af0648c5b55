import { chainStepInputSchema, type ChainStepInput } from "@chancery/shared";
import { z } from "zod";

/** In ascending order of `headLevel`. */
const HEAD_SOURCES = ["firstHead", "secondHead", "thirdHead"] as const;
export const STEP_SOURCES = [...HEAD_SOURCES, "unit", "person"] as const;
type StepSource = (typeof STEP_SOURCES)[number];

/** The form keeps a picked person or unit while another source is selected. */
type StepValues = Omit<ChainStepInput, "headLevel"> & {
  source: StepSource;
};

export function getStepSource({
  headLevel,
  headOfUnitId
}: ChainStepInput): StepSource {
  const headSource =
    headLevel === null ? undefined : HEAD_SOURCES[headLevel - 1];
  return headSource ?? (headOfUnitId ? "unit" : "person");
}

export function createStepValues(source: StepSource): StepValues {
  return {
    source,
    approverId: null,
    headOfUnitId: null,
    aboveAmount: null,
    aboveDays: null
  };
}

function convertToStepInput({ source, ...step }: StepValues): ChainStepInput {
  const headIndex = HEAD_SOURCES.findIndex(candidate => candidate === source);
  return {
    ...step,
    approverId: source === "person" ? step.approverId : null,
    headOfUnitId: source === "unit" ? (step.headOfUnitId ?? "") : null,
    headLevel: headIndex >= 0 ? headIndex + 1 : null
  };
}

export const chainFormSchema = z.object({
  steps: z.array(z.preprocess(convertToStepInput, chainStepInputSchema))
});
export type ChainFormValues = z.input<typeof chainFormSchema>;
export type ChainFormOutput = z.output<typeof chainFormSchema>;
