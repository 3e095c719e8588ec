// ESLint's own rule for circles is slow, and does not follow imports of types.
export default {
  forbidden: [{ name: "no-circle", severity: "error", from: {}, to: { circular: true } }],
  options: {
    exclude: "(^|/)(node_modules|generated)/|^mobile/(ios|android|\\.expo)/",
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: { exportsFields: ["exports"], conditionNames: ["import", "default"] },
  },
};
