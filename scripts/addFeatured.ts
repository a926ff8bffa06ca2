import { parseArgs } from 'node:util';

import { connectToProject, PROJECT_OPTIONS } from './connectToProject';
import { parseFeaturedOptions } from './featured/parseFeaturedOptions';
import { saveFeatured } from './featured/saveFeatured';
import { runCommand } from './runCommand';

const OPTIONS = {
  ...PROJECT_OPTIONS,
  title: { type: 'string' },
  partner: { type: 'string' },
  image: { type: 'string' },
  from: { type: 'string' },
  to: { type: 'string' },
  site: { type: 'string' },
} as const;

async function main(): Promise<void> {
  const { values } = parseArgs({ options: OPTIONS });
  const { fields, imagePath } = parseFeaturedOptions(values);
  const { id, title } = await saveFeatured(await connectToProject(values), fields, imagePath);
  console.log(`${title} is Featured from ${values.from} to ${values.to} (UTC), as featured/${id}`);
}

runCommand(main);
