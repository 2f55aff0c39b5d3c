/** The app's directories from top to bottom. */
const CLIENT_LAYERS = [
  'app',
  'screens',
  'components|hooks',
  'context',
  'api|store',
  'services',
  'config|utils',
];

/** The server's groups from top to bottom. */
const SERVER_GROUPS = [
  'commands',
  'aggregation',
  'services',
  'partners',
  'billing',
  'catalog',
  'messaging',
  'identity',
  'platform',
];

/** Forbids each of `layers` under `rootPath` to import a layer that precedes it. */
function buildLayerRules(name, rootPath, layers) {
  return layers.slice(1).map((layer, index) => ({
    name,
    from: { path: `^${rootPath}/(${layer})/` },
    to: { path: `^${rootPath}/(${layers.slice(0, index + 1).join('|')})/` },
  }));
}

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
  ...buildLayerRules('client-imports-point-down', 'client/src', CLIENT_LAYERS),
  ...buildLayerRules('server-imports-point-down', 'server/src', SERVER_GROUPS),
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
    from: { path: '^server/src/([^/]+/[^/]+)/' },
    to: { path: '\\.entity\\.ts$', pathNot: '^server/src/$1/', dependencyTypesNot: ['type-only'] },
  },
  {
    name: 'no-domain-imports-account-deletion',
    from: { path: '^server/src/[^/]+/', pathNot: '^server/src/aggregation/account-deletion/' },
    to: { path: '^server/src/aggregation/account-deletion/' },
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
