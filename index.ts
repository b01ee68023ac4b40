// A start in the background mounts no route, so the task is defined ahead of the router.
import './src/poll/backgroundTask';
import 'expo-router/entry';
