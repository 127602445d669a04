export { DiaryExportScreen as default } from '../../screens/diary/DiaryExportScreen';
