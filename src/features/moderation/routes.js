import ReportsScreen from './screens/ReportsScreen';

export default [
  { name: 'Reports', getComponent: () => ReportsScreen, path: 'manage/reports', access: 'staff' },
];
