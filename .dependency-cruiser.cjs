const FEATURES = '^apps/server/src/features';

// A server feature may import only features of a lower layer.
const featureLayers = [
  ['audit', 'changes'],
  ['businesses', 'discounts', 'exchangeRates', 'ledger'],
  ['preferences'],
  ['notifications'],
  ['auth', 'invoices', 'payees'],
  ['discountReports', 'invoiceQueries', 'payments'],
  ['approvals', 'bankFeed', 'exports', 'qrCodes', 'supplierFeed'],
];

function forbidImport(name, fromPath, toPath, exceptionPath) {
  return {
    name,
    severity: 'error',
    from: { path: fromPath },
    to: { path: toPath, ...(exceptionPath && { pathNot: exceptionPath }) },
  };
}

module.exports = {
  forbidden: [
    { name: 'no-cycle', severity: 'error', from: {}, to: { circular: true } },
    { name: 'no-unresolvable-import', severity: 'error', from: {}, to: { couldNotResolve: true } },
    {
      name: 'packages-use-no-node-module',
      severity: 'error',
      from: { path: '^packages/' },
      to: { dependencyTypes: ['core'] },
    },
    forbidImport('product-imports-no-tooling', '^(apps|packages)/', '^(dev|test|bench|scripts)/'),
    forbidImport('packages-import-no-app', '^packages/', '^apps/'),
    forbidImport('apps-are-independent', '^apps/([^/]+)/', '^apps/', '^apps/$1/'),
    forbidImport('domain-is-the-lowest-layer', '^packages/domain/', '^packages/(contract|client)/'),
    forbidImport('only-views-import-client', '^(packages/contract|apps/server)/', '^packages/client/'),
    forbidImport(
      'client-is-platform-neutral',
      '^packages/client/',
      'node_modules/(@types/)?(react-native|react-dom|expo)',
    ),
    ...featureLayers.map((layer, index) =>
      forbidImport(
        `server-feature-layer-${index}`,
        `${FEATURES}/(${layer.join('|')})/`,
        `${FEATURES}/`,
        `${FEATURES}/(${['$1', ...featureLayers.slice(0, index).flat()].join('|')})/`,
      ),
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: ['\\.test\\.tsx?$', '^apps/mobile/test/', '^(apps|dev)/[^/]+/(dist|\\.expo)/'] },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
