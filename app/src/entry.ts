import './no-eval';
import 'expo-router/entry';
