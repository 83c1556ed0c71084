export { TextSearchScreen as default } from '../src/components/search/TextSearchScreen';
