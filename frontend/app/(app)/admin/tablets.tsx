export { TabletListScreen as default } from '../../../screens/tablets/TabletListScreen';
