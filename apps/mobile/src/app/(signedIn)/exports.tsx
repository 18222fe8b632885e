export { ExportsScreen as default } from '../../features/exports/ExportsScreen';
