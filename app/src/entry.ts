import './no-eval';
import 'expo-router/entry';
import './features/crash-reports/start';
