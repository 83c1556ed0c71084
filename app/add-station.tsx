export { AddStationScreen as default } from '../src/components/add-station/AddStationScreen';
