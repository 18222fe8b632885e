export { DiscountsScreen as default } from '../../features/discounts/DiscountsScreen';
