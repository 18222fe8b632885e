export { createFormatter, useFormat, type Formatter } from './formatter';
