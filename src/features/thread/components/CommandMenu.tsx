import { Picker, type PickerOption } from '@/components';

export interface Command extends Omit<PickerOption<number>, 'value'> {
  run: () => unknown;
}

interface Props {
  title: string;
  /** Falsy entries are skipped, so that a command can be conditional. */
  commands: (Command | false | undefined)[];
  onClose: () => void;
}

/** Mount it to show it. */
export function CommandMenu({ title, commands, onClose }: Props) {
  const offered = commands.filter((command) => !!command);
  return (
    <Picker
      open
      title={title}
      options={offered.map((command, value) => ({ ...command, value }))}
      onPick={(value) => offered[value]?.run()}
      onClose={onClose}
    />
  );
}
