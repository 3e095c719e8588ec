const PASSES_IT_ON = [
  "ThrowStatement",
  "CallExpression[callee.name='logError']",
  "CallExpression[callee.object.name='Promise'][callee.property.name='reject']",
];

const HANDLERS = [
  "CatchClause",
  "CallExpression[callee.property.name='catch'] > :function",
  "CallExpression[callee.property.name='then'] > :function:nth-child(2)",
];

const SWALLOWERS = [
  ...HANDLERS.map((handler) => `${handler}:not(:has(${PASSES_IT_ON.join()}))`),
  "MemberExpression[object.name='Promise'][property.name='allSettled']",
];

/** @type {import("eslint").Rule.RuleModule} */
export const noSwallowedError = {
  create: (context) => ({
    /** @param {import("eslint").Rule.Node} node */
    [SWALLOWERS.join()]: (node) =>
      context.report({ node, message: "Throw what you did not expect again, or keep it with `logError`." }),
  }),
};
