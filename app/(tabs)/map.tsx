export { PriceMapScreen as default } from '../../src/components/map/PriceMapScreen';
