import ReportsScreen from './screens/ReportsScreen';

export default [
  { name: 'Reports', component: ReportsScreen, path: 'manage/reports', access: 'staff' },
];
