' Widens columns whose content would not print. Lengths are in hundredths of a millimeter.
Option Explicit

' The first number format of each locale is General, which adapts to the column's width.
Const FORMAT_KEYS_PER_LOCALE = 10000
' Columns are measured in screen pixels, which approximate the printed width.
Const MEASUREMENT_ZOOM_PERCENT = 400
Const COLUMN_WIDTH_TOLERANCE = 1.05
' A digit is about 0.57 em wide.
Const DIGIT_WIDTH_PER_POINT = 20
Const LENGTH_PER_POINT = 35.28
Const MEASUREMENT_FONT_PIXELS = 200
' A column no wider than this displays nothing, so its author has hidden it.
Const CELL_PADDING = 100

Sub WidenColumns(cellType As String)
  Dim sheet, widths, cells As Object
  For Each sheet In document.getSheets()
    If sheet.IsVisible Then
      widths = GetColumnWidths(sheet)
      If sheet.isProtected() Or document.isReadonly() Then
        cells = FindWideNumbers(sheet, widths)
        If Not IsNull(cells) Then WidenLockedColumns(cells)
      Else
        If cellType = "all" Then cells = GetUsedRange(sheet) Else cells = FindWideNumbers(sheet, widths)
        If Not IsNull(cells) Then WidenColumnsToFit(sheet, widths, cells.queryVisibleCells())
      End If
    End If
  Next
End Sub

Function GetColumnWidths(sheet As Object)
  Dim columns As Object, columnIndex As Long
  columns = GetUsedRange(sheet).getColumns()
  Dim widths(columns.getCount() - 1) As Long
  For columnIndex = 0 To UBound(widths)
    widths(columnIndex) = columns.getByIndex(columnIndex).Width
  Next
  GetColumnWidths = widths
End Function

Function FindWideNumbers(sheet As Object, widths) As Object
  Dim group, numbers As Object, flags As Integer
  flags = com.sun.star.sheet.CellFlags.VALUE + com.sun.star.sheet.CellFlags.DATETIME
  numbers = document.createInstance("com.sun.star.sheet.SheetCellRanges")
  For Each group In GetUsedRange(sheet).getUniqueCellFormatRanges()
    If CanOverflow(group, widths) Then
      numbers.addRangeAddresses(group.queryContentCells(flags).getRangeAddresses(), False)
      numbers.addRangeAddresses(group.queryFormulaCells(com.sun.star.sheet.FormulaResult.VALUE).getRangeAddresses(), False)
    End If
  Next
  If numbers.hasElements() Then FindWideNumbers = numbers Else FindWideNumbers = Nothing
End Function

' Returns the texts of the minimum and the maximum of equally formatted cells.
Function FormatExtremes(cells As Object)
  Dim formatter As Object
  formatter = CreateUnoService("com.sun.star.util.NumberFormatter")
  formatter.attachNumberFormatsSupplier(document)
  FormatExtremes = Array( _
    formatter.convertNumberToString(cells.NumberFormat, cells.computeFunction(com.sun.star.sheet.GeneralFunction.MIN)), _
    formatter.convertNumberToString(cells.NumberFormat, cells.computeFunction(com.sun.star.sheet.GeneralFunction.MAX)))
End Function

' A fast estimate for a group of equally formatted cells, which spares most sheets the measurement.
Function CanOverflow(group As Object, widths) As Boolean
  Dim text, address, columnIndex As Long, textWidth As Double
  If group.NumberFormat Mod FORMAT_KEYS_PER_LOCALE = 0 Or group.ShrinkToFit Then Exit Function
  On Error GoTo HasErrorValue
  If group.computeFunction(com.sun.star.sheet.GeneralFunction.COUNTNUMS) = 0 Then Exit Function
  For Each text In FormatExtremes(group)
    textWidth = Len(text) * group.CharHeight * DIGIT_WIDTH_PER_POINT
    For Each address In group.getRangeAddresses()
      For columnIndex = address.StartColumn To address.EndColumn
        CanOverflow = textWidth > widths(columnIndex)
        If CanOverflow Then Exit Function
      Next
    Next
  Next
  Exit Function
HasErrorValue:
  CanOverflow = True
End Function

Sub WidenColumnsToFit(sheet As Object, originalWidths, cells As Object)
  Dim column As Object, columnIndex As Long
  If Not cells.hasElements() Then Exit Sub
  ' Unlike the OptimalWidth property, this command measures only the selected cells.
  document.getCurrentController().select(cells)
  document.getCurrentController().ZoomValue = MEASUREMENT_ZOOM_PERCENT
  DispatchCommand(".uno:SetOptimalColumnWidth", Array(CreateProperty("aExtraWidth", 0)))
  For columnIndex = 0 To UBound(originalWidths)
    column = sheet.getColumns().getByIndex(columnIndex)
    If column.Width > originalWidths(columnIndex) And originalWidths(columnIndex) > CELL_PADDING Then
      column.Width = column.Width * COLUMN_WIDTH_TOLERANCE
    ElseIf column.Width <> originalWidths(columnIndex) Then
      column.Width = originalWidths(columnIndex)
    End If
  Next
End Sub

' Calc disables the command of WidenColumnsToFit in a protected sheet or a read-only workbook.
Sub WidenLockedColumns(numbers As Object)
  Dim device As Object, range, columnIndex As Long
  document.IsChangeReadOnlyEnabled = True
  device = CreateUnoService("com.sun.star.awt.Toolkit").createScreenCompatibleDevice(1, 1)
  For Each range In numbers
    For columnIndex = 0 To range.getColumns().getCount() - 1
      WidenLockedColumn(device, range.getCellRangeByPosition(columnIndex, 0, columnIndex, range.getRows().getCount() - 1))
    Next
  Next
End Sub

' `numbers` is a range of equally formatted cells in one column.
Sub WidenLockedColumn(device As Object, numbers As Object)
  Dim column As Object, text, requiredWidth As Double
  Dim descriptor As New com.sun.star.awt.FontDescriptor
  column = numbers.getColumns().getByIndex(0)
  If numbers.getIsMerged() Or Not column.IsVisible Or column.Width <= CELL_PADDING Then Exit Sub
  descriptor.Name = numbers.CharFontName
  descriptor.Weight = numbers.CharWeight
  descriptor.Height = MEASUREMENT_FONT_PIXELS
  For Each text In FormatExtremes(numbers)
    requiredWidth = device.getFont(descriptor).getStringWidth(text) / MEASUREMENT_FONT_PIXELS * numbers.CharHeight * LENGTH_PER_POINT + numbers.ParaIndent + CELL_PADDING
    If requiredWidth > column.Width Then column.Width = requiredWidth * COLUMN_WIDTH_TOLERANCE
  Next
End Sub
