export { SimulatedFrame as PhoneFrame } from '../simulator/browser/SimulatedFrame';
export { simulatedPhone as phone } from '../simulator/browser/simulatedPhone';
