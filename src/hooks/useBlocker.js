import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const BlockerContext = createContext(null);

export const useBlocker = (selector) => useStore(use(BlockerContext).store, selector);

export const useSetting = (name) => useBlocker((state) => state.records.settings[name]);

export const useActions = () => use(BlockerContext).store.actions;

/** The store itself, for reading the newest state inside a handler. */
export const useBlockerStore = () => use(BlockerContext).store;

export const usePhone = () => use(BlockerContext).phone;

/** Gives the function that shows a toast. */
export const useNotify = () => use(BlockerContext).notify;
