export { getPagedQueryOptions } from './pagedQueryOptions';
export { selectPageItems } from './pageItems';
export { usePagedQuery } from './usePagedQuery';
