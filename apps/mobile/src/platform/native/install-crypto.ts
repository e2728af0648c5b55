import { install } from "react-native-quick-crypto";

// Hermes has no global `crypto`, which uuid needs. Entry points import this module first.
install();
