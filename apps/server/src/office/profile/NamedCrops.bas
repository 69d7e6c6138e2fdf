' Applies the crops that the import would discard, and that formatCropName encodes in a shape's name:
' "prefix left right top bottom rotatesWithShape isEllipse id", with insets in thousandths of a percent.
Option Explicit

Const FULL_LENGTH = 100000
' LibreOffice rotates a bitmap at this resolution, and assumes it for one that declares none.
Const DEFAULT_PIXELS_PER_INCH = 96
Const HALF_TURN = 18000
' The edge of a rasterized ellipse, which is blended with white, is up to 4 pixels wide.
Const EDGE_WIDTH = 106

' `prefix` is empty if no name in the document encodes a crop.
Function IsCropName(text As String, prefix As String) As Boolean
  If prefix <> "" Then IsCropName = InStr(text, prefix) = 1
End Function

' Writer imports a header once for each reference to it, and renames the pictures of each further copy.
' Their title, "cropName/originalTitle", is unaffected.
Sub RestoreCropName(picture As Object)
  Dim fields
  fields = Split(picture.Title, "/", 2)
  picture.Name = fields(0) & " " & picture.Name
  picture.Title = fields(1)
End Sub

' Returns the fields of the name and renames `shape`, because Writer can enumerate a shape several times.
Function ConsumeCropName(shape As Object)
  ConsumeCropName = Split(shape.Name, " ")
  shape.Name = "applied-" & shape.Name
End Function

' Returns the crop in `fields` in hundredths of a millimeter of `graphic`.
Function ParseCrop(fields, graphic As Object)
  Dim width As Double, height As Double, bitsPerPixel As Integer
  Dim crop As New com.sun.star.text.GraphicCrop
  ' Some formats have no size until reading this property decodes the graphic.
  bitsPerPixel = graphic.BitsPerPixel
  width = graphic.Size100thMM.Width
  height = graphic.Size100thMM.Height
  If width = 0 Then
    width = graphic.SizePixel.Width / DEFAULT_PIXELS_PER_INCH * LENGTH_PER_INCH
    height = graphic.SizePixel.Height / DEFAULT_PIXELS_PER_INCH * LENGTH_PER_INCH
  End If
  crop.Left = Val(fields(1)) / FULL_LENGTH * width
  crop.Right = Val(fields(2)) / FULL_LENGTH * width
  crop.Top = Val(fields(3)) / FULL_LENGTH * height
  crop.Bottom = Val(fields(4)) / FULL_LENGTH * height
  ParseCrop = crop
End Function

Sub RestoreCrop(picture As Object)
  Dim fields
  fields = ConsumeCropName(picture)
  If HasContent(picture.Graphic) Then picture.GraphicCrop = ParseCrop(fields, picture.Graphic)
End Sub

' LibreOffice stretches a fill over the shape's bounding box, without crop, rotation or mirroring.
Sub CropFill(shape As Object, pixelsPerInch As Long)
  Dim fields, graphic, crop, size, picture As Object, mediaType As String, angle As Long, isMirrored As Boolean
  fields = ConsumeCropName(shape)
  graphic = shape.FillBitmap
  If Not HasContent(graphic) Then Exit Sub
  crop = ParseCrop(fields, graphic)
  size = ScaleSize(shape.Size, pixelsPerInch / DEFAULT_PIXELS_PER_INCH)
  ' A margin is transparent.
  mediaType = IIf(HasSide(crop, -1), "image/png", SelectMediaType(graphic))
  If IsBitmap(graphic) And HasSide(crop, 1) Then
    graphic = CropBitmap(graphic, crop)
    crop = SelectSides(crop, -1, 0)
  End If
  ' The PDF export would hide the corners with a clipping path too.
  If fields(6) = "true" Then
    If HasSide(crop, 1) Or HasSide(crop, -1) Then graphic = RasterizePicture(AddTemporaryPicture(graphic, crop, size), mediaType, DEFAULT_PIXELS_PER_INCH)
    graphic = RasterizePicture(AddTemporaryEllipse(graphic, shape.Name, size), mediaType, DEFAULT_PIXELS_PER_INCH)
    crop.Left = EDGE_WIDTH : crop.Top = EDGE_WIDTH : crop.Right = EDGE_WIDTH : crop.Bottom = EDGE_WIDTH
  End If

  If fields(5) = "true" Then
    isMirrored = HasGeometryFlag(shape, "MirroredX") Xor HasGeometryFlag(shape, "MirroredY")
    ' A shape is mirrored after its rotation, and a picture before it and only horizontally.
    angle = IIf(isMirrored, -1, 1) * shape.RotateAngle + IIf(HasGeometryFlag(shape, "MirroredY"), HALF_TURN, 0)
  End If
  If HasSide(crop, 1) Or HasSide(crop, -1) Or isMirrored Or angle <> 0 Then
    picture = AddTemporaryPicture(graphic, crop, size)
    picture.IsMirrored = isMirrored
    picture.RotateAngle = angle
    graphic = RasterizePicture(picture, mediaType, DEFAULT_PIXELS_PER_INCH)
  End If
  shape.FillBitmap = graphic
End Sub

Function AddTemporaryEllipse(graphic As Object, bitmapName As String, size) As Object
  Dim ellipse As Object, bitmaps As Object
  ellipse = document.createInstance("com.sun.star.drawing.EllipseShape")
  document.getDrawPages().getByIndex(0).add(ellipse)
  ellipse.Size = size
  ellipse.LineStyle = com.sun.star.drawing.LineStyle.NONE
  ellipse.FillStyle = com.sun.star.drawing.FillStyle.BITMAP
  ellipse.FillBitmapMode = com.sun.star.drawing.BitmapMode.STRETCH
  ' A new shape ignores FillBitmap, and takes its bitmap from this table.
  bitmaps = document.createInstance("com.sun.star.drawing.BitmapTable")
  If Not bitmaps.hasByName(bitmapName) Then bitmaps.insertByName(bitmapName, graphic)
  ellipse.FillBitmapName = bitmapName
  AddTemporaryEllipse = ellipse
End Function

Function ScaleSize(size, factor As Double)
  Dim result As New com.sun.star.awt.Size
  result.Width = size.Width * factor
  result.Height = size.Height * factor
  ScaleSize = result
End Function

Function HasGeometryFlag(shape As Object, flagName As String) As Boolean
  Dim entry
  For Each entry In shape.CustomShapeGeometry
    If entry.Name = flagName Then HasGeometryFlag = entry.Value
  Next
End Function
