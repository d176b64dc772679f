export { openURL as openWebsite } from 'expo-linking';
