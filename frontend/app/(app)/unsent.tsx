export { UnsentScreen as default } from '../../screens/diary/unsent/UnsentScreen';
