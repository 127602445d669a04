export { EditorUnsentScreen as default } from '../../screens/editor/EditorUnsentScreen';
