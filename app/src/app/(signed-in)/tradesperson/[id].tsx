export { TradespersonScreen as default } from '../../../features/tradespeople/tradesperson-screen';
