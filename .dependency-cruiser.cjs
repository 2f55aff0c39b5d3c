/** The app's directories from top to bottom. A directory imports only its own layer and those below. */
const CLIENT_LAYERS = [
  'app',
  'screens',
  'components|hooks',
  'context',
  'api|store',
  'services',
  'config|utils',
];

const clientLayerRules = CLIENT_LAYERS.slice(1).map((layer, index) => ({
  name: 'client-imports-point-down',
  from: { path: `^client/src/(${layer})/` },
  to: { path: `^client/src/(${CLIENT_LAYERS.slice(0, index + 1).join('|')})/` },
}));

const rules = [
  { name: 'no-cycles', from: {}, to: { circular: true } },
  {
    name: 'workspaces-share-only-contracts',
    from: { path: '^([^/]+)/src/' },
    to: { path: '^(client|server|operator-dashboard)/', pathNot: '^$1/' },
  },
  {
    name: 'source-imports-no-dev-or-test',
    from: { path: '^[^/]+/src/|^client/index' },
    to: { path: '(^|/)(dev|test|benchmark)/' },
  },
  ...clientLayerRules,
  {
    name: 'only-modules-import-controllers',
    from: { path: '^server/src/', pathNot: '\\.module\\.ts$' },
    to: { path: '\\.controller\\.ts$' },
  },
  {
    name: 'controllers-import-no-entities',
    from: { path: '\\.controller\\.ts$' },
    to: { path: '\\.entity\\.ts$' },
  },
  {
    name: 'modules-use-only-their-own-entities',
    from: { path: '^server/src/([^/]+)/' },
    to: { path: '\\.entity\\.ts$', pathNot: '^server/src/$1/', dependencyTypesNot: ['type-only'] },
  },
  {
    name: 'payments-imports-nothing-payable',
    from: { path: '^server/src/payments/' },
    to: { path: '^server/src/(orders|carry-out)/' },
  },
  {
    name: 'no-domain-imports-account-deletion',
    from: { path: '^server/src/[^/]+/', pathNot: '^server/src/account-deletion/' },
    to: { path: '^server/src/account-deletion/' },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    exclude: '(^|/)(node_modules|dist|out|\\.next|\\.expo)/',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
