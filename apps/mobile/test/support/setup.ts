import { configure } from '@testing-library/react-native';
import { nodeFetch } from './saveNodeFetch';

configure({ asyncUtilTimeout: 20_000 });

// Jest has no layout engine, and FlashList renders no rows in a viewport of zero size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 360, height: 740 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ ...measureViewport(), height: 72 }),
  };
});

globalThis.fetch = nodeFetch;
