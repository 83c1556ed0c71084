export { ListScreen as default } from '../../src/components/list/ListScreen';
