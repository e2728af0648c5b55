import ts from "typescript";

const TEXT_FLAGS = ts.TypeFlags.StringLike | ts.TypeFlags.NumberLike;

/** Also true in an attribute, and in a fragment whose parent is unknown. */
function isInsideText({ parent }) {
  const parentName = parent.openingElement?.name.name ?? "";
  if (parent.type === "JSXFragment" || parentName === "Fragment") {
    return isInsideText(parent);
  }
  return parent.type !== "JSXElement" || parentName.endsWith("Text");
}

/** React renders nothing for an empty string. A `ReactNode` is checked where it is created. */
function canRenderText(type) {
  const members = type.isUnion() ? type.types : [type];
  const isReactNode = members.some(
    ({ symbol }) => symbol?.name === "ReactPortal"
  );
  return (
    !isReactNode &&
    members.some(({ flags, value }) => flags & TEXT_FLAGS && value !== "")
  );
}

/** A browser shows a string or a number outside `<Text>`, and a phone does not. */
export const noBareText = {
  meta: { messages: { bareText: "Wrap strings and numbers in <Text>." } },
  create(context) {
    const services = context.sourceCode.parserServices;
    const reportNode = node => context.report({ node, messageId: "bareText" });
    return {
      JSXText(node) {
        // JSX drops only the whitespace that contains a line break.
        if (!/^\s*\n\s*$/.test(node.value) && !isInsideText(node)) {
          reportNode(node);
        }
      },
      JSXExpressionContainer(node) {
        if (
          node.expression.type === "JSXEmptyExpression" ||
          isInsideText(node)
        ) {
          return;
        }
        if (canRenderText(services.getTypeAtLocation(node.expression))) {
          reportNode(node);
        }
      }
    };
  }
};
