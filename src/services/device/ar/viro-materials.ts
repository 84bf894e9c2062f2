import { ViroMaterials } from '@reactvision/react-viro';

const createdNames = new Set<string>();

/** Returns the name of a material of `color`, creating it on first use. A flat one ignores the lights. */
export function getMaterial(color: string, shading: 'flat' | 'lit'): string {
  const name = `${shading}${color}`;
  if (!createdNames.has(name)) {
    const lightingModel = shading === 'flat' ? 'Constant' : 'Lambert';
    ViroMaterials.createMaterials({ [name]: { diffuseColor: color, lightingModel } });
    createdNames.add(name);
  }
  return name;
}
