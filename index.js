import { registerRootComponent } from 'expo';
import { createApp } from './App';

registerRootComponent(createApp());
