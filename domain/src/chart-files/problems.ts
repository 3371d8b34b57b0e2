export const chartFileProblems = {
  file_too_large: 'A chart file can be at most 2 MB.',
  file_empty: 'The file is empty.',
  file_is_workbook:
    'This is an Excel workbook. In Excel, choose File, Save As, CSV UTF-8, and import that file.',
  file_has_no_chart:
    'No rates were found. A chart is a CSV file with FAT against SNF or CLR, or with columns for FAT, SNF and rate.',
  file_open_quote: 'Line {{line}}: a quotation mark (") is not closed. Remove it.',
  file_uneven_spaces:
    'Line {{line}}: spaces cannot show which cell is empty. Put a dash in each empty cell.',
  file_no_headings:
    'Line {{line}}: the rates start without a heading row. Add the SNF or CLR of each column above them.',
  file_no_fat_column: 'Line {{line}}: no column is headed FAT.',
  file_unclear_columns: 'Line {{line}}: the columns {{text}} could mean the same. Keep only one.',
  file_bad_step: 'Line {{line}}: “{{text}}” is not a FAT, SNF or CLR value.',
  file_missing_step: 'Line {{line}}: the rate “{{text}}” lacks its FAT, SNF or CLR.',
  file_step_too_fine: 'Line {{line}}: “{{text}}” has two decimals. FAT, SNF and CLR go in tenths.',
  file_bad_rate:
    'Line {{line}}: “{{text}}” is not a rate. Write a number, or leave the cell empty.',
  file_rate_out_of_range: 'Line {{line}}: the rate “{{text}}” must be above 0 and at most 999.99.',
  file_two_rates:
    'Line {{line}}: “{{text}}” is a second rate for {{cell}}. Line {{firstLine}} gives {{firstRate}}.',
  file_axes_out_of_range:
    'The chart runs over {{text}}. Write FAT from 2.0 to 13.0, and SNF from 6.0 to 11.0 or CLR from 15 to 45.',

  // Notices: the file is read, and the owner should know this about it.
  file_steps_left_out: 'Left out, being outside the allowed range: {{axis}} {{text}}.',
  file_rates_rounded: 'Rates were rounded to paise, such as “{{text}}” on line {{line}}.',
  file_fat_only: 'The file has no SNF or CLR, so each FAT pays the same at every SNF.',
  rates_not_per_litre: 'The middle rate is {{rate}}. Check that these are rupees per litre.',
  rate_far_below: '{{rate}} at {{cell}} is far below its neighbours.',
  rate_far_above: '{{rate}} at {{cell}} is far above its neighbours.',
  rate_falls: '{{rate}} at {{cell}} is more than {{nextRate}} for better milk at {{nextCell}}.',
};
